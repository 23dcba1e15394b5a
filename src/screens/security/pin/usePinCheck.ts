import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { MAX_PIN_ATTEMPTS } from '../../../services/session/pinRules';
import type { PinEntryProps } from './PinEntry';

/** `PinEntry` props for entering the existing PIN. A wrong PIN reports the remaining attempts. */
export function usePinCheck(
  checkPin: (pin: string) => Promise<boolean>,
): Pick<PinEntryProps, 'onSubmit' | 'initialError'> {
  const { t } = useTranslation();
  const { session } = useServices();
  const count = session.getRemainingPinAttemptCount();
  return {
    initialError: count < MAX_PIN_ATTEMPTS ? t('pin.triesLeft', { count }) : undefined,
    onSubmit: async (pin) =>
      (await checkPin(pin))
        ? null
        : t('pin.wrong', { count: session.getRemainingPinAttemptCount() }),
  };
}
