import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPinWeakness } from '../../../services/session/pinRules';
import { PinEntry } from './PinEntry';

interface NewPinEntryProps {
  title: string;
  /** Refused as the new PIN. */
  currentPin?: string;
  onCreate(pin: string): Promise<void>;
}

/** Takes a new PIN twice. A weak or mismatched PIN returns to the first entry with the reason. */
export function NewPinEntry({ title, currentPin, onCreate }: NewPinEntryProps): ReactElement {
  const { t } = useTranslation();
  const firstEntryRef = useRef<string | null>(null);
  const [isRepeating, setIsRepeating] = useState(false);

  function setFirstEntry(pin: string | null): void {
    firstEntryRef.current = pin;
    setIsRepeating(pin !== null);
  }

  async function submitPin(pin: string): Promise<string | null> {
    if (firstEntryRef.current === null) {
      const weakness = pin === currentPin ? 'unchanged' : findPinWeakness(pin);
      if (weakness) {
        return t(`pin.refusals.${weakness}`);
      }
      setFirstEntry(pin);
      return null;
    }
    if (pin !== firstEntryRef.current) {
      setFirstEntry(null);
      return t('pin.refusals.mismatch');
    }
    await onCreate(pin);
    return null;
  }

  return (
    <PinEntry
      title={isRepeating ? t('pin.repeat') : title}
      subtitle={isRepeating ? t('pin.repeatHint') : t('pin.createHint')}
      onSubmit={submitPin}
    />
  );
}
