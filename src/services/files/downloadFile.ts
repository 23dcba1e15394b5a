import { ApiError } from '../api/ApiError';
import type { Account } from '../session/account';
import { addCachedFile } from './fileCache';
import { getCachePath, STAGING_DIRECTORY, type RemoteFile } from './paths';
import { runTransfer, type FileServices, type TransferOptions } from './transfer';

/**
 * Returns the local path of `file`, downloading it unless it is cached. The response is written to
 * a staging file, and enters the cache only when its status, type and length are as expected.
 */
export async function downloadFile(
  services: FileServices,
  account: Account,
  file: RemoteFile,
  options: TransferOptions = {},
): Promise<string> {
  const { files, transfers, crypto } = services.device;
  const cachePath = getCachePath(file);
  if ((await files.getFileSize(cachePath)) !== null) {
    return cachePath;
  }
  const stagingPath = `${STAGING_DIRECTORY}/${crypto.createUuid()}`;
  try {
    const { status, headers } = await runTransfer(services, account, {
      ...options,
      sendRequest: (request) => transfers.downloadFile(request),
      urlPath: `/files/${file.fileKey}`,
      localPath: stagingPath,
    });
    const sizeBytes = await files.getFileSize(stagingPath);
    // A chunked response has no Content-Length; the HTTP client itself detects its truncation.
    const expectedBytes = Number(headers['content-length'] ?? sizeBytes);
    if (headers['content-type'] !== file.mime || sizeBytes !== expectedBytes) {
      throw new ApiError('unavailable', { status });
    }
    await addCachedFile(files, account, file, stagingPath);
    return cachePath;
  } finally {
    await files.deletePath(stagingPath);
  }
}
