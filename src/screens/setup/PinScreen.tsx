import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';

export function PinScreen({ isCreating }: { isCreating: boolean }): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const [digits, setDigits] = useState('');

  function appendDigit(digit: string): void {
    const entered = digits + digit;
    const isComplete = entered.length === (isCreating ? 8 : 4);
    setDigits(isComplete ? '' : entered);
    if (isComplete && !isCreating) {
      void session.unlockWithPin(entered);
    } else if (isComplete && entered.slice(0, 4) === entered.slice(4)) {
      void session.createPin(entered.slice(4));
    }
  }

  const creationTitle = digits.length < 4 ? t('pin.create') : t('pin.confirm');
  return (
    <View>
      <AppText variant="title" role="heading">
        {isCreating ? creationTitle : t('pin.enter')}
      </AppText>
      {[...'1234567890'].map((digit) => (
        <Button key={digit} variant="text" label={digit} onPress={() => appendDigit(digit)} />
      ))}
    </View>
  );
}
