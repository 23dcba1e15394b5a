import type { RegistrationRequest, RegistrationResponse, TokenPair } from '@bluewren/contract/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/device';
import type { HttpClient } from '../api/HttpClient';
import type { JsonStore } from '../storage/JsonStore';
import { ACCOUNT_STORE_ID, openAccount, type Account, type AccountIdentity } from './account';
import { MAX_PIN_ATTEMPTS } from './pinRules';

export type SignOutReason = 'requested' | 'forgotPin' | 'pinAttemptsExceeded' | 'revoked';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'creatingPin' | 'locked' | 'unlocked';
  /** Set while the status is `locked` or `unlocked`. */
  account: Account | null;
  signOutReason: SignOutReason | null;
}

export interface SessionDependencies {
  device: Device;
  http: HttpClient;
  deviceStore: JsonStore;
  /** Deletes the customer data that features keep outside the account's store. */
  wipeFeatureData(reason: SignOutReason): Promise<void>;
}

interface Credential {
  identity: AccountIdentity;
  tokens: TokenPair;
  cacheKey: string;
  salt: string;
  pinHash: string;
  failedAttemptCount: number;
}

const CREDENTIAL_NAME = 'au.bluewren.app.credential';
const PIN_HASH_ITERATIONS = 100_000;

export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: 'starting',
    account: null,
    signOutReason: null,
  }));

  private credential: Credential | null = null;
  private registration: Pick<Credential, 'identity' | 'tokens'> | null = null;

  constructor(private readonly dependencies: SessionDependencies) {}

  async start(): Promise<void> {
    const json = await this.dependencies.device.keychain.readSecret(CREDENTIAL_NAME);
    this.credential = json ? JSON.parse(json) : null;
    this.store.setState(
      this.credential
        ? { status: 'locked', account: this.createAccount(this.credential) }
        : { status: 'signedOut' },
    );
  }

  stop(): void {
    this.store.getState().account?.close();
  }

  async registerDevice(request: RegistrationRequest): Promise<void> {
    const { http, device } = this.dependencies;
    const { body } = await http.sendRequest<RegistrationResponse>({
      method: 'POST',
      path: '/auth/register',
      body: { ...request, deviceName: device.system.getDeviceName() },
    });
    const { customer, agencyTimeZone, ...tokens } = body;
    this.registration = {
      identity: { customerId: customer.id, crn: request.crn, agencyTimeZone },
      tokens,
    };
    this.store.setState({ status: 'creatingPin' });
  }

  async createPin(pin: string): Promise<void> {
    if (!this.registration) {
      throw new Error('createPin requires a completed registration.');
    }
    const { crypto } = this.dependencies.device;
    const salt = crypto.createRandomBase64(16);
    this.credential = {
      ...this.registration,
      cacheKey: crypto.createRandomBase64(24),
      salt,
      pinHash: await crypto.deriveKey(pin, salt, PIN_HASH_ITERATIONS),
      failedAttemptCount: 0,
    };
    await this.saveCredential();
    this.store.setState({ status: 'unlocked', account: this.createAccount(this.credential) });
  }

  async verifyPin(pin: string): Promise<boolean> {
    const { credential } = this;
    if (!credential) {
      return false;
    }
    credential.failedAttemptCount += 1;
    await this.saveCredential();
    const { crypto } = this.dependencies.device;
    const pinHash = await crypto.deriveKey(pin, credential.salt, PIN_HASH_ITERATIONS);
    if (pinHash === credential.pinHash) {
      credential.failedAttemptCount = 0;
      await this.saveCredential();
      return true;
    }
    if (credential.failedAttemptCount >= MAX_PIN_ATTEMPTS) {
      await this.signOut('pinAttemptsExceeded');
    }
    return false;
  }

  getRemainingPinAttemptCount(): number {
    return MAX_PIN_ATTEMPTS - (this.credential?.failedAttemptCount ?? MAX_PIN_ATTEMPTS);
  }

  async unlockWithPin(pin: string): Promise<boolean> {
    const isCorrect = await this.verifyPin(pin);
    if (isCorrect) {
      this.store.setState({ status: 'unlocked' });
    }
    return isCorrect;
  }

  async signOut(reason: SignOutReason): Promise<void> {
    const { device, http, wipeFeatureData } = this.dependencies;
    const body = { refreshToken: this.credential?.tokens.refreshToken };
    this.credential = null;
    this.store.getState().account?.close();
    await device.keychain.deleteSecret(CREDENTIAL_NAME);
    device.storage.deleteStore(ACCOUNT_STORE_ID);
    await wipeFeatureData(reason);
    this.store.setState({ status: 'signedOut', account: null, signOutReason: reason });
    await Promise.allSettled([http.sendRequest({ method: 'POST', path: '/auth/sign-out', body })]);
  }

  private saveCredential(): Promise<void> {
    return this.dependencies.device.keychain.writeSecret(
      CREDENTIAL_NAME,
      JSON.stringify(this.credential),
    );
  }

  private createAccount(credential: Credential): Account {
    return openAccount({
      ...this.dependencies,
      ...credential,
      tokenHolder: {
        getTokens: () => credential.tokens,
        saveTokens: (tokens) => {
          credential.tokens = tokens;
          return this.saveCredential();
        },
        handleRevocation: () => void this.signOut('revoked'),
      },
    });
  }
}
