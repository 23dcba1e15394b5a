import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToast } from '../../components/overlays/ToastProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { usePinConfirmation } from '../../hooks/usePinConfirmation';
import { useServices } from '../../hooks/useServices';
import type { BiometricOutcome } from '../../services/session/BiometricUnlock';
import { useBiometricEnrolment } from './useBiometricEnrolment';

export function BiometricUnlockRow(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const confirmPin = usePinConfirmation();
  const showToast = useToast();
  const isEnrolled = useBiometricEnrolment();
  const [biometricUnlock] = useState(() => session.getBiometricUnlock());
  const [isEnabled, setIsEnabled] = useState(biometricUnlock.isEnabled());
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function reportOutcome(outcome: BiometricOutcome): void {
    setIsEnabled(biometricUnlock.isEnabled());
    if (outcome === 'failed' || outcome === 'invalidated') {
      showToast(t('biometrics.changeFailed'));
    }
  }

  async function enableUnlock(): Promise<void> {
    setIsWarningOpen(false);
    if (await confirmPin(t('biometrics.pinPurpose'))) {
      const prompt = { title: t('biometrics.title'), cancel: t('common.cancel') };
      reportOutcome(await biometricUnlock.enableUnlock(prompt));
    }
  }

  async function toggleUnlock(shouldEnable: boolean): Promise<void> {
    if (shouldEnable) {
      setIsWarningOpen(true);
    } else {
      reportOutcome(await biometricUnlock.disableUnlock());
    }
  }

  return (
    <>
      <SwitchRow
        icon="smile"
        title={t('biometrics.title')}
        subtitle={isEnrolled === false ? t('biometrics.notEnrolled') : t('biometrics.hint')}
        value={isEnabled}
        isDisabled={!isEnabled && !isEnrolled}
        onChange={toggleUnlock}
      />
      {isWarningOpen && (
        <ConfirmDialog
          title={t('biometrics.warningTitle')}
          message={t('biometrics.warning')}
          confirmLabel={t('biometrics.turnOn')}
          onConfirm={enableUnlock}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
