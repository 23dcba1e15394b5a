import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function PaymentHelpButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon="help-circle"
      label={t('payments.help')}
      onPress={() => navigation.navigate('Help', { topicId: 'paymentMissing' })}
    />
  );
}
