import {
  BiometricError,
  type BiometricFailure,
  type BiometricPrompt,
  type SecurityCapabilities,
} from '../../device/security';
import type { Credential } from './Credential';

export type BiometricOutcome = BiometricFailure | 'succeeded';

function toFailure(error: unknown): BiometricFailure {
  return error instanceof BiometricError ? error.failure : 'failed';
}

/** Fingerprint or face unlock for one sign-in. It never changes the count of wrong PINs. */
export class BiometricUnlock {
  constructor(
    private readonly device: SecurityCapabilities,
    private readonly credential: Credential,
    private readonly onUnlock: () => void,
  ) {}

  isEnabled(): boolean {
    return this.credential.fields.biometricSecret !== null;
  }

  async enableUnlock(prompt: BiometricPrompt): Promise<BiometricOutcome> {
    const { biometrics, crypto } = this.device;
    const biometricSecret = crypto.createRandomBase64(32);
    try {
      // Android would otherwise reuse a key that the system has invalidated.
      await biometrics.deleteSecret();
      await biometrics.writeSecret(biometricSecret, prompt);
      await this.credential.updateFields({ biometricSecret });
      return 'succeeded';
    } catch (error) {
      return toFailure(error);
    }
  }

  async disableUnlock(): Promise<BiometricOutcome> {
    try {
      await this.credential.updateFields({ biometricSecret: null });
      await this.device.biometrics.deleteSecret();
      return 'succeeded';
    } catch (error) {
      return toFailure(error);
    }
  }

  /** Disables itself if the system discarded the secret, as iOS does when an enrolment changes. */
  async unlockApp(prompt: BiometricPrompt): Promise<BiometricOutcome> {
    const outcome = await this.device.biometrics
      .readSecret(prompt)
      .then((secret) => (this.isExpectedSecret(secret) ? 'succeeded' : 'invalidated'), toFailure);
    if (outcome === 'succeeded') {
      this.onUnlock();
    } else if (outcome === 'invalidated') {
      await this.disableUnlock();
    }
    return outcome;
  }

  private isExpectedSecret(secret: string | null): boolean {
    return secret !== null && secret === this.credential.fields.biometricSecret;
  }
}
