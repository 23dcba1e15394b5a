export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;

export type PinWeakness = 'repeatedDigit' | 'repeatedPair' | 'sequence';

// 0 both precedes 1 and, as on a keyboard's number row, follows 9.
const DIGIT_SEQUENCES = ['01234567890', '09876543210'];

export function findPinWeakness(pin: string): PinWeakness | null {
  if (/^(\d)\1+$/.test(pin)) {
    return 'repeatedDigit';
  }
  if (/^(\d\d)\1$/.test(pin)) {
    return 'repeatedPair';
  }
  return DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin)) ? 'sequence' : null;
}
