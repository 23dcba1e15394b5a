import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDevice } from '../../../hooks/useServices';
import { PIN_LENGTH } from '../../../services/session/pinRules';
import { CenteredHeading } from './CenteredHeading';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

export interface PinEntryProps {
  title: string;
  subtitle: string;
  /** Resolves with the reason why `pin` is refused, or with `null` if it is accepted. */
  onSubmit(pin: string): Promise<string | null>;
  /** Shown until the first submission. */
  initialError?: string;
  /** Resolves like `onSubmit`. */
  onBiometricUnlock?(): Promise<string | null>;
}

/** Heading, dots and keypad. Digits that are typed during a submission start the next entry. */
export function PinEntry({
  title,
  subtitle,
  onSubmit,
  initialError,
  onBiometricUnlock,
}: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  // A ref, because several presses can arrive before the next render.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(initialError);
  useAnnouncement(error);

  function setDigits(digits: string): void {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function showResult(pendingRefusal: Promise<string | null>): Promise<void> {
    setError(undefined);
    setIsSubmitting(true);
    const refusal = await pendingRefusal.catch(() => t('pin.storageFailed'));
    setIsSubmitting(false);
    if (refusal !== null) {
      haptics.playFeedback('error');
      setError(refusal);
    }
  }

  function appendDigit(digit: string): void {
    const digits = digitsRef.current + digit;
    if (digits.length < PIN_LENGTH) {
      setDigits(digits);
    } else {
      setDigits('');
      void showResult(onSubmit(digits));
    }
  }

  return (
    <View>
      <CenteredHeading title={title} subtitle={subtitle} />
      <PinDots
        filledCount={isSubmitting && digitCount === 0 ? PIN_LENGTH : digitCount}
        hasError={error !== undefined && digitCount === 0}
      />
      <View style={styles.errorSlot}>
        {error !== undefined && (
          <AppText role="alert" variant="label" weight="semibold" color="danger" align="center">
            {error}
          </AppText>
        )}
      </View>
      <Keypad
        onDigit={appendDigit}
        onDelete={() => setDigits(digitsRef.current.slice(0, -1))}
        onBiometricPress={onBiometricUnlock && (() => showResult(onBiometricUnlock()))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits two lines, so that an error does not move the keys.
  errorSlot: { minHeight: 60, paddingVertical: 10, justifyContent: 'center' },
});
