import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../components/overlays/ToastProvider';
import { Page } from '../../components/page/Page';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { NewPinEntry } from './pin/NewPinEntry';
import { PinEntry } from './pin/PinEntry';
import { usePinCheck } from './pin/usePinCheck';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const showToast = useToast();
  const [verifiedPin, setVerifiedPin] = useState<string | null>(null);
  const pinCheck = usePinCheck(async (pin) => {
    const isCorrect = await session.verifyPin(pin);
    setVerifiedPin(isCorrect ? pin : null);
    return isCorrect;
  });
  // A lock voids the verification, because a fingerprint could otherwise lead to a new PIN.
  useEffect(() => session.store.subscribe(() => setVerifiedPin(null)), [session]);

  async function saveNewPin(pin: string): Promise<void> {
    await session.changePin(pin);
    showToast(t('pin.changed'));
    navigation.popTo('Security');
  }

  return (
    <Page>
      <View style={styles.content}>
        {verifiedPin === null ? (
          <PinEntry
            title={t('security.changePin')}
            subtitle={t('pin.enterCurrent')}
            {...pinCheck}
          />
        ) : (
          <NewPinEntry title={t('pin.createNew')} currentPin={verifiedPin} onCreate={saveNewPin} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
