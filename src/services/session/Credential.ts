import type { TokenPair } from '@bluewren/contract/auth';
import type { Keychain, SecurityCapabilities } from '../../device/security';
import type { AccountIdentity } from './account';
import { createPinHash, type PinHash } from './pinHash';
import { SerialQueue } from './SerialQueue';

/** What the server returns for a registered phone. */
export interface DeviceRegistration {
  identity: AccountIdentity;
  tokens: TokenPair;
  revocationToken: string;
}

interface CredentialFields extends DeviceRegistration {
  formatVersion: number;
  /** Encryption key of the account's store. */
  cacheKey: string;
  pinHash: PinHash;
  failedAttemptCount: number;
  /** The expected value of the biometric secret; `null` while biometric unlock is off. */
  biometricSecret: string | null;
}

const SECRET_NAME = 'au.bluewren.app.credential';
const FORMAT_VERSION = 1;
// Encodes to the 32 characters that the store takes.
const CACHE_KEY_BYTE_COUNT = 24;

/** The keychain entry of one sign-in. `fields` changes only after the keychain has saved it. */
export class Credential {
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  private constructor(
    private readonly keychain: Keychain,
    private savedFields: CredentialFields,
  ) {}

  static async createEntry(
    { keychain, crypto }: SecurityCapabilities,
    registration: DeviceRegistration,
    pin: string,
  ): Promise<Credential> {
    const fields: CredentialFields = {
      ...registration,
      formatVersion: FORMAT_VERSION,
      cacheKey: crypto.createRandomBase64(CACHE_KEY_BYTE_COUNT),
      pinHash: await createPinHash(crypto, pin),
      failedAttemptCount: 0,
      biometricSecret: null,
    };
    await keychain.writeSecret(SECRET_NAME, JSON.stringify(fields));
    return new Credential(keychain, fields);
  }

  /** Returns `null` if there is no entry. Throws if it is unreadable or in an unknown format. */
  static async readEntry(keychain: Keychain): Promise<Credential | null> {
    const json = await keychain.readSecret(SECRET_NAME);
    if (json === null) {
      return null;
    }
    const fields: CredentialFields = JSON.parse(json);
    if (fields.formatVersion !== FORMAT_VERSION) {
      throw new Error(`Unsupported credential formatVersion: ${fields.formatVersion}`);
    }
    return new Credential(keychain, fields);
  }

  static deleteEntry(keychain: Keychain): Promise<void> {
    return keychain.deleteSecret(SECRET_NAME);
  }

  get fields(): Readonly<CredentialFields> {
    return this.savedFields;
  }

  updateFields(changes: Partial<CredentialFields>): Promise<void> {
    return this.writeQueue.runTask(async () => {
      if (this.isClosed) {
        return;
      }
      const fields = { ...this.savedFields, ...changes };
      await this.keychain.writeSecret(SECRET_NAME, JSON.stringify(fields));
      this.savedFields = fields;
    });
  }

  /** Discards later updates and waits for the one in flight, so none can restore a deleted entry. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.runTask(() => Promise.resolve());
  }
}
