import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { PinEntry } from './pin/PinEntry';
import { PinPage } from './pin/PinPage';
import { usePinCheck } from './pin/usePinCheck';

interface PinConfirmationDialogProps {
  purpose: string;
  onConfirm(): void;
  onCancel(): void;
}

export function PinConfirmationDialog({
  purpose,
  onConfirm,
  onCancel,
}: PinConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const pinCheck = usePinCheck(async (pin) => {
    const isCorrect = await session.verifyPin(pin);
    if (isCorrect) {
      onConfirm();
    }
    return isCorrect;
  });
  useHardwareBack(true, onCancel);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('pin.confirmAction')}
      onAccessibilityEscape={onCancel}
      style={StyleSheet.absoluteFill}
    >
      <PinPage>
        <PinEntry title={t('pin.confirmAction')} subtitle={purpose} {...pinCheck} />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </PinPage>
    </View>
  );
}
