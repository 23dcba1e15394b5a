import type { StoredFile } from '@bluewren/contract/files';
import { ApiError } from '../api/ApiError';
import type { Account } from '../session/account';
import { readJsonBody, runTransfer, type FileServices, type TransferOptions } from './transfer';

/** Sends the local file at `path` to the server's file store. */
export async function uploadFile(
  services: FileServices,
  account: Account,
  path: string,
  options: TransferOptions = {},
): Promise<StoredFile> {
  const { files, transfers } = services.device;
  // A transfer of a missing file would be reported as a network error.
  if ((await files.getFileSize(path)) === null) {
    throw new Error(`uploadFile: no file exists at path "${path}".`);
  }
  const response = await runTransfer(services, account, {
    ...options,
    sendRequest: (request) => transfers.uploadFile(request),
    urlPath: '/files',
    localPath: path,
  });
  const storedFile = (await readJsonBody(response)) as StoredFile | undefined;
  if (typeof storedFile?.fileKey !== 'string') {
    throw new ApiError('unavailable', { status: response.status });
  }
  return storedFile;
}
