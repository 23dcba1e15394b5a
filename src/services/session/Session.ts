import type { RegistrationRequest } from '@bluewren/contract/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/core';
import { openAccount, type Account } from './account';
import { watchBackgroundTimeout } from './backgroundTimeout';
import { BiometricUnlock } from './BiometricUnlock';
import type { Credential, DeviceRegistration } from './Credential';
import { PinVerifier } from './PinVerifier';
import { requestRegistration } from './registration';
import { RegistrationLockout } from './RegistrationLockout';
import { RevocationQueue } from './RevocationQueue';
import { SerialQueue } from './SerialQueue';
import { SessionStorage, type SessionDependencies, type SignOutReason } from './SessionStorage';

export type { SessionDependencies, SignOutReason };

export interface SessionState {
  status:
    | 'starting'
    | 'keychainUnavailable'
    | 'signedOut'
    | 'creatingPin'
    | 'locked'
    | 'unlocked'
    | 'signingOut';
  /** Set while the status is `locked` or `unlocked`. */
  account: Account | null;
  signOutReason: SignOutReason | null;
}

interface SignIn {
  credential: Credential;
  pinVerifier: PinVerifier;
  biometricUnlock: BiometricUnlock;
}

/** The state machine of registration, locking and signing out. */
export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: 'starting',
    account: null,
    signOutReason: null,
  }));
  readonly registrationLockout: RegistrationLockout;

  private readonly transitionQueue = new SerialQueue();
  private readonly revocations: RevocationQueue;
  private readonly storage: SessionStorage;
  private readonly unsubscribeLifecycle: Unsubscribe;
  private pendingRequest: Promise<void> | null = null;
  private registration: DeviceRegistration | null = null;
  private signIn: SignIn | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    const { device, deviceStore, http } = dependencies;
    this.registrationLockout = new RegistrationLockout(deviceStore, device.clock);
    this.revocations = new RevocationQueue(deviceStore, http, device.network);
    this.storage = new SessionStorage(dependencies, this.revocations);
    this.unsubscribeLifecycle = watchBackgroundTimeout(device, () => this.lockApp());
  }

  /** Restores the saved sign-in, locked. After `keychainUnavailable`, a further call retries. */
  start(): Promise<void> {
    void this.revocations.sendPendingTokens();
    return this.transitionQueue.runTask(async () => {
      if (this.signIn) {
        return;
      }
      try {
        const credential = await this.storage.restoreCredential();
        if (credential) {
          this.openSignIn(credential, 'locked');
        } else {
          this.publishSignedOut();
        }
      } catch {
        this.store.setState({ status: 'keychainUnavailable' });
      }
    });
  }

  stop(): void {
    this.unsubscribeLifecycle();
    this.revocations.stop();
    this.store.getState().account?.close();
  }

  /** A call made while another is in flight joins it, so a double tap spends one attempt. */
  registerDevice(request: RegistrationRequest): Promise<void> {
    this.pendingRequest ??= this.transitionQueue
      .runTask(() => this.sendRegistration(request))
      .finally(() => {
        this.pendingRequest = null;
      });
    return this.pendingRequest;
  }

  cancelRegistration(): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      if (this.registration) {
        this.registration = null;
        this.storage.discardRegistration();
        this.publishSignedOut();
      }
    });
  }

  createPin(pin: string): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      if (!this.registration) {
        throw new Error('createPin requires a completed registration.');
      }
      const credential = await this.storage.createCredential(this.registration, pin);
      this.registration = null;
      this.openSignIn(credential, 'unlocked');
    });
  }

  /** The caller must first confirm the current PIN with `verifyPin`. */
  async changePin(newPin: string): Promise<void> {
    await this.signIn?.pinVerifier.replacePin(newPin);
  }

  /** The fifth wrong PIN in a row, here or in `unlockWithPin`, signs out. */
  async verifyPin(pin: string): Promise<boolean> {
    return this.signIn !== null && this.signIn.pinVerifier.verifyPin(pin);
  }

  async unlockWithPin(pin: string): Promise<boolean> {
    const { signIn } = this;
    return (
      signIn !== null && signIn.pinVerifier.verifyPin(pin, () => this.unlockApp(signIn.credential))
    );
  }

  getRemainingPinAttemptCount(): number {
    return this.signIn?.pinVerifier.getRemainingAttemptCount() ?? 0;
  }

  getBiometricUnlock(): BiometricUnlock {
    if (!this.signIn) {
      throw new Error('getBiometricUnlock requires a signed-in account.');
    }
    return this.signIn.biometricUnlock;
  }

  /** Before a PIN exists it cancels the registration, so that nobody else can choose the PIN. */
  lockApp(): void {
    if (this.signIn) {
      this.store.setState({ status: 'locked' });
    } else {
      void this.cancelRegistration();
    }
  }

  /** Closes the account at once, then wipes the phone. It does not wait for the server. */
  signOut(reason: SignOutReason): Promise<void> {
    const credential = this.signIn?.credential;
    this.signIn = null;
    this.registration = null;
    this.store.getState().account?.close();
    this.store.setState({ status: 'signingOut', account: null });
    return this.transitionQueue.runTask(async () => {
      await this.storage.wipeSignIn(reason, credential);
      this.publishSignedOut();
    });
  }

  private async sendRegistration(request: RegistrationRequest): Promise<void> {
    const { http, device } = this.dependencies;
    await this.storage.resumeWipe();
    this.registration = await requestRegistration(http, this.registrationLockout, {
      ...request,
      deviceName: device.system.getDeviceName(),
    });
    this.storage.recordRegistration(this.registration);
    this.store.setState({ status: 'creatingPin', signOutReason: null });
  }

  private publishSignedOut(): void {
    this.store.setState({ status: 'signedOut', signOutReason: this.storage.getSignOutReason() });
  }

  /** Ignores a check that finished after the sign-in of `credential` ended. */
  private unlockApp(credential: Credential): void {
    if (this.signIn?.credential === credential) {
      this.store.setState({ status: 'unlocked' });
    }
  }

  private openSignIn(credential: Credential, status: 'locked' | 'unlocked'): void {
    const { device, http } = this.dependencies;
    const endSignIn = async (reason: SignOutReason): Promise<void> => {
      if (this.signIn?.credential === credential) {
        await this.signOut(reason);
      }
    };
    const account = openAccount({
      device,
      http,
      identity: credential.fields.identity,
      cacheKey: credential.fields.cacheKey,
      tokenHolder: {
        getTokens: () => credential.fields.tokens,
        saveTokens: (tokens) => credential.updateFields({ tokens }),
        handleRevocation: () => void endSignIn('revoked'),
      },
    });
    this.signIn = {
      credential,
      pinVerifier: new PinVerifier(device.crypto, credential, () =>
        endSignIn('pinAttemptsExceeded'),
      ),
      biometricUnlock: new BiometricUnlock(device, credential, () => this.unlockApp(credential)),
    };
    this.store.setState({ status, account });
  }
}
