import { DocumentError } from '@bluewren/contract/documentPages';
import { FILE_EXTENSIONS, type FileMime } from '@bluewren/contract/files';
import {
  MAX_VAULT_BYTES,
  MAX_VAULT_MEGABYTES,
  sumItemBytes,
  type VaultItem,
} from '@bluewren/contract/vault';
import { hasErrorKind } from '../api/ApiError';
import type { CapturedDocument } from '../capture/captureDocuments';
import { VAULT_DRAFT_DIRECTORY } from '../files/paths';
import type { FileServices } from '../files/transfer';
import { uploadFile } from '../files/uploadFile';
import { writeAccountFile } from '../files/writeAccountFile';
import type { Account } from '../session/account';
import { addVaultItem } from './vaultChanges';
import { vaultRecord } from './vaultRecord';

interface DraftFields {
  path: string;
  mime: FileMime;
  sizeBytes: number;
  /** The picked file's name, then the title of the latest save. */
  title: string | null;
  /** Set once the file is on the server, so that a repeated save does not upload it again. */
  fileKey: string | null;
}

const STORAGE_KEY = 'vaultDraft';

export function hasVaultDraft(account: Account): boolean {
  return account.store.readValue(STORAGE_KEY) !== undefined;
}

/** The one captured document that is not in the vault yet. It is kept until saved or discarded. */
export class VaultDraft {
  private readonly discardController = new AbortController();

  private constructor(
    private readonly services: FileServices,
    private readonly account: Account,
    readonly fields: DraftFields,
  ) {}

  /** Throws a `DocumentError`, before any data is used, when the document does not fit the vault. */
  static async createDraft(
    services: FileServices,
    account: Account,
    { bytes, mime, name }: CapturedDocument,
  ): Promise<VaultDraft> {
    const usedBytes = sumItemBytes(vaultRecord.readSaved(account)?.data.items ?? []);
    if (usedBytes + bytes.length > MAX_VAULT_BYTES) {
      throw new DocumentError('vault.full', { limit: MAX_VAULT_MEGABYTES });
    }
    const { files, crypto } = services.device;
    const path = `${VAULT_DRAFT_DIRECTORY}/${crypto.createUuid()}.${FILE_EXTENSIONS[mime]}`;
    await files.deletePath(VAULT_DRAFT_DIRECTORY);
    await writeAccountFile(files, account, path, bytes);
    const fields = { path, mime, sizeBytes: bytes.length, title: name, fileKey: null };
    account.store.writeValue(STORAGE_KEY, fields);
    return new VaultDraft(services, account, fields);
  }

  static restoreDraft(services: FileServices, account: Account): VaultDraft | null {
    const fields = account.store.readValue<DraftFields>(STORAGE_KEY);
    return fields ? new VaultDraft(services, account, fields) : null;
  }

  async saveItem(title: string, onProgress?: (fraction: number) => void): Promise<VaultItem> {
    const { services, account, fields } = this;
    const options = { onProgress, signal: this.discardController.signal };
    this.updateFields({ title });
    const fileKey =
      fields.fileKey ?? (await uploadFile(services, account, fields.path, options)).fileKey;
    this.updateFields({ fileKey });
    try {
      const item = await addVaultItem(services.device, account, { fileKey, title }, fields.path);
      await this.discardDraft();
      return item;
    } catch (error) {
      // The server has cleared the unattached file, so the next save must upload it again.
      if (hasErrorKind(error, 'notFound')) {
        this.updateFields({ fileKey: null });
      }
      throw error;
    }
  }

  /** Stops any upload and deletes the draft from the phone. */
  async discardDraft(): Promise<void> {
    if (!this.isDiscarded()) {
      this.discardController.abort();
      this.account.store.removeValue(STORAGE_KEY);
      await this.services.device.files.deletePath(this.fields.path);
    }
  }

  /** A save can outlast a discard, and must then leave the next draft's stored fields alone. */
  private isDiscarded(): boolean {
    return this.discardController.signal.aborted;
  }

  private updateFields(changes: Partial<DraftFields>): void {
    if (!this.isDiscarded()) {
      this.account.store.writeValue(STORAGE_KEY, Object.assign(this.fields, changes));
    }
  }
}
