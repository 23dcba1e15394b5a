import type { CryptoProvider } from '../../device/security';
import type { Credential } from './Credential';
import { createPinHash, matchesPinHash } from './pinHash';
import { MAX_PIN_ATTEMPTS } from './pinRules';
import { SerialQueue } from './SerialQueue';

/** The only check of the PIN. Attempts run one at a time, and each is saved before it is judged. */
export class PinVerifier {
  private readonly attemptQueue = new SerialQueue();

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly credential: Credential,
    private readonly onAttemptsExceeded: () => Promise<void>,
  ) {}

  getRemainingAttemptCount(): number {
    return MAX_PIN_ATTEMPTS - this.credential.fields.failedAttemptCount;
  }

  /**
   * Rejects if the attempt cannot be saved. `onMatch` runs before the keychain write that resets
   * the count, which keeps that write off the unlock path.
   */
  verifyPin(pin: string, onMatch?: () => void): Promise<boolean> {
    return this.attemptQueue.runTask(async () => {
      const isCorrect = this.getRemainingAttemptCount() > 0 && (await this.spendAttempt(pin));
      if (isCorrect) {
        onMatch?.();
        await this.credential.updateFields({ failedAttemptCount: 0 });
      } else if (this.getRemainingAttemptCount() <= 0) {
        await this.onAttemptsExceeded();
      }
      return isCorrect;
    });
  }

  async replacePin(newPin: string): Promise<void> {
    await this.credential.updateFields({ pinHash: await createPinHash(this.crypto, newPin) });
  }

  private async spendAttempt(pin: string): Promise<boolean> {
    const { pinHash, failedAttemptCount } = this.credential.fields;
    const [isCorrect] = await Promise.all([
      matchesPinHash(this.crypto, pin, pinHash),
      this.credential.updateFields({ failedAttemptCount: failedAttemptCount + 1 }),
    ]);
    return isCorrect;
  }
}
