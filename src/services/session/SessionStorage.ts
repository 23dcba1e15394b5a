import type { Device } from '../../device/device';
import type { HttpClient } from '../api/HttpClient';
import type { JsonStore } from '../storage/JsonStore';
import { ACCOUNT_STORE_ID } from './account';
import { Credential, type DeviceRegistration } from './Credential';
import type { RevocationQueue } from './RevocationQueue';
import { MAX_PIN_ATTEMPTS } from './pinRules';

export type SignOutReason = 'requested' | 'forgotPin' | 'pinAttemptsExceeded' | 'revoked';

export interface SessionDependencies {
  device: Device;
  http: HttpClient;
  deviceStore: JsonStore;
  /** Deletes the customer data that features keep outside the account's store. */
  wipeFeatureData(reason: SignOutReason): Promise<void>;
}

/**
 * Written synchronously around each change, so that a launch can finish what a kill interrupted.
 * Unlike the keychain entry, it does not outlast an uninstall.
 */
type Checkpoint =
  | { phase: 'registered' | 'signedIn'; revocationToken: string }
  | { phase: 'wiping' | 'wiped'; reason: SignOutReason };

const CHECKPOINT_KEY = 'sessionCheckpoint';

/** Creates, restores and wipes what the phone stores for a sign-in. */
export class SessionStorage {
  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly revocations: RevocationQueue,
  ) {}

  getSignOutReason(): SignOutReason | null {
    const checkpoint = this.readCheckpoint();
    return checkpoint && 'reason' in checkpoint ? checkpoint.reason : null;
  }

  /** Returns `null` if nobody is signed in. Throws if somebody is but the keychain is unreadable. */
  async restoreCredential(): Promise<Credential | null> {
    const checkpoint = this.readCheckpoint();
    if (!checkpoint) {
      // A keychain fault must not block set-up, and the next launch repeats this.
      await Promise.allSettled([this.discardOrphanedCredential()]);
      return null;
    }
    if (checkpoint.phase === 'registered') {
      this.discardRegistration();
      return this.restoreCredential();
    }
    if (checkpoint.phase !== 'signedIn') {
      await this.resumeWipe();
      return null;
    }
    const credential = await Credential.readEntry(this.dependencies.device.keychain);
    if (credential && credential.fields.failedAttemptCount < MAX_PIN_ATTEMPTS) {
      return credential;
    }
    await this.wipeSignIn(credential ? 'pinAttemptsExceeded' : 'revoked');
    return null;
  }

  /** Saves only the revocation token: the other tokens stay in memory until a PIN exists. */
  recordRegistration({ revocationToken }: DeviceRegistration): void {
    this.revokeDevice();
    this.writeCheckpoint({ phase: 'registered', revocationToken });
  }

  discardRegistration(): void {
    this.revokeDevice();
    this.dependencies.deviceStore.removeValue(CHECKPOINT_KEY);
  }

  async createCredential(registration: DeviceRegistration, pin: string): Promise<Credential> {
    const { device } = this.dependencies;
    device.storage.deleteStore(ACCOUNT_STORE_ID);
    const credential = await Credential.createEntry(device, registration, pin);
    this.writeCheckpoint({ phase: 'signedIn', revocationToken: registration.revocationToken });
    return credential;
  }

  /** Runs every step even if one fails. After a failure, `resumeWipe` repeats them all. */
  async wipeSignIn(reason: SignOutReason, openCredential?: Credential): Promise<void> {
    const { device, wipeFeatureData } = this.dependencies;
    this.revokeDevice();
    this.writeCheckpoint({ phase: 'wiping', reason });
    await openCredential?.close();
    const steps = [
      () => Credential.deleteEntry(device.keychain),
      () => device.biometrics.deleteSecret(),
      () => device.storage.deleteStore(ACCOUNT_STORE_ID),
      () => wipeFeatureData(reason),
    ];
    const results = await Promise.allSettled(steps.map(async (runStep) => runStep()));
    if (results.every(({ status }) => status === 'fulfilled')) {
      this.writeCheckpoint({ phase: 'wiped', reason });
    }
  }

  async resumeWipe(): Promise<void> {
    const checkpoint = this.readCheckpoint();
    if (checkpoint?.phase === 'wiping') {
      await this.wipeSignIn(checkpoint.reason);
    }
  }

  /** Revokes and deletes a keychain entry that an earlier installation left behind. */
  private async discardOrphanedCredential(): Promise<void> {
    const { keychain, biometrics } = this.dependencies.device;
    const credential = await Credential.readEntry(keychain);
    if (credential) {
      this.revocations.enqueueToken(credential.fields.revocationToken);
      await biometrics.deleteSecret();
      await Credential.deleteEntry(keychain);
    }
  }

  private revokeDevice(): void {
    const checkpoint = this.readCheckpoint();
    if (checkpoint && 'revocationToken' in checkpoint) {
      this.revocations.enqueueToken(checkpoint.revocationToken);
    }
  }

  private readCheckpoint(): Checkpoint | undefined {
    return this.dependencies.deviceStore.readValue(CHECKPOINT_KEY);
  }

  private writeCheckpoint(checkpoint: Checkpoint): void {
    this.dependencies.deviceStore.writeValue(CHECKPOINT_KEY, checkpoint);
  }
}
