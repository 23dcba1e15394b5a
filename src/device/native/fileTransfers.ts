import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { FileTransfers, TransferResponse } from '../file';
import { prepareTarget, resolvePath } from './privateDirectory';

async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<TransferResponse> {
  signal.addEventListener('abort', () => void task.cancel());
  if (signal.aborted) {
    void task.cancel();
  }
  const response = await task;
  const { status, headers } = response.info();
  return {
    status,
    headers: Object.fromEntries(
      Object.entries<string>(headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
    readText: async () => response.text(),
  };
}

export const nativeFileTransfers: FileTransfers = {
  uploadFile({ url, headers, path, signal, onProgress }) {
    const formHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
    const formFields = [{ name: 'file', filename: 'file', data: BlobUtil.wrap(resolvePath(path)) }];
    const task = BlobUtil.config({}).fetch('POST', url, formHeaders, formFields);
    return waitForResponse(task.uploadProgress(onProgress), signal);
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    const task = BlobUtil.config({ path: await prepareTarget(path) }).fetch('GET', url, headers);
    return waitForResponse(task.progress(onProgress), signal);
  },
};
