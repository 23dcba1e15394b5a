import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import type { FileTransfers, TransferRequest, TransferResponse } from '../../../src/device/file';
import { readBlob, writeBlob } from './fileSystem';

async function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  progressOption: 'onUploadProgress' | 'onDownloadProgress',
  config?: AxiosRequestConfig,
): Promise<TransferResponse & { body: Blob }> {
  const response = await axios.request<Blob>({
    ...config,
    url,
    headers,
    signal,
    responseType: 'blob',
    validateStatus: null,
    [progressOption]: ({ loaded, total = 0 }: AxiosProgressEvent) => onProgress(loaded, total),
  });
  return {
    status: response.status,
    headers: response.headers as TransferResponse['headers'],
    body: response.data,
    readText: () => response.data.text(),
  };
}

export const browserFileTransfers: FileTransfers = {
  async uploadFile(request) {
    const form = new FormData();
    form.append('file', await readBlob(request.path), 'file');
    return sendRequest(request, 'onUploadProgress', { method: 'POST', data: form });
  },
  async downloadFile(request) {
    const response = await sendRequest(request, 'onDownloadProgress');
    await writeBlob(request.path, response.body);
    return response;
  },
};
