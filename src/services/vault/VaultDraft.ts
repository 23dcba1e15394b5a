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
import { STAGING_DIRECTORY } from '../files/paths';
import type { FileServices } from '../files/transfer';
import { uploadFile } from '../files/uploadFile';
import type { Account } from '../session/account';
import { addVaultItem } from './vaultChanges';
import { vaultRecord } from './vaultRecord';

interface DraftFile {
  path: string;
  mime: FileMime;
  sizeBytes: number;
  name: string | null;
}

/** A captured document that is not in the vault yet. A failed save can be repeated. */
export class VaultDraft {
  private readonly discardController = new AbortController();
  /** Set once the file is on the server, so that a repeated save does not upload it again. */
  private fileKey: string | null = null;

  private constructor(
    private readonly services: FileServices,
    private readonly account: Account,
    readonly file: DraftFile,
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
    const path = `${STAGING_DIRECTORY}/${crypto.createUuid()}.${FILE_EXTENSIONS[mime]}`;
    await files.writeBytes(path, bytes);
    return new VaultDraft(services, account, { path, mime, name, sizeBytes: bytes.length });
  }

  async saveItem(title: string, onProgress?: (fraction: number) => void): Promise<VaultItem> {
    const { services, account, file } = this;
    const options = { onProgress, signal: this.discardController.signal };
    this.fileKey ??= (await uploadFile(services, account, file.path, options)).fileKey;
    const newItem = { fileKey: this.fileKey, title };
    try {
      return await addVaultItem(services.device, account, newItem, file.path);
    } catch (error) {
      // The server has cleared the unattached file, so the next save must upload it again.
      if (hasErrorKind(error, 'notFound')) {
        this.fileKey = null;
      }
      throw error;
    }
  }

  /** Stops any upload and deletes the local file. */
  discardFile(): Promise<void> {
    this.discardController.abort();
    return this.services.device.files.deletePath(this.file.path);
  }
}
