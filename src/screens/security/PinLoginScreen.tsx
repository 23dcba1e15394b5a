import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { useServices } from '../../hooks/useServices';
import { ForgotPinButton } from './ForgotPinButton';
import { PinEntry } from './pin/PinEntry';
import { PinPage } from './pin/PinPage';
import { usePinCheck } from './pin/usePinCheck';

export function PinLoginScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const pinCheck = usePinCheck((pin) => session.unlockWithPin(pin));
  const [biometricUnlock] = useState(() => session.getBiometricUnlock());
  const [isBiometricEnabled, setIsBiometricEnabled] = useState(biometricUnlock.isEnabled());
  useEffect(() => Keyboard.dismiss(), []);

  // Runs only on a press: Android skips the prompt for 5 seconds after the phone itself unlocks.
  async function unlockWithBiometrics(): Promise<string | null> {
    const outcome = await biometricUnlock.unlockApp({
      title: t('biometrics.unlockPrompt'),
      cancel: t('biometrics.usePin'),
    });
    setIsBiometricEnabled(biometricUnlock.isEnabled());
    return outcome === 'failed' || outcome === 'invalidated' ? t(`biometrics.${outcome}`) : null;
  }

  return (
    <OverlayHost>
      <PinPage>
        <PinEntry
          title={t('pin.enter')}
          subtitle={t('lock.welcomeBack')}
          onBiometricUnlock={isBiometricEnabled ? unlockWithBiometrics : undefined}
          {...pinCheck}
        />
        <ForgotPinButton />
      </PinPage>
    </OverlayHost>
  );
}
