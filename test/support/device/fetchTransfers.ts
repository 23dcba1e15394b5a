import type { FileSystem, FileTransfers } from '../../../src/device/file';

function toTransferResponse({ status, headers }: Response, text: string) {
  return { status, headers: Object.fromEntries(headers), readText: async () => text };
}

/** Transfers over real HTTP. As on a phone, an interrupted download leaves a partial file. */
export function createFetchTransfers(files: FileSystem): FileTransfers {
  return {
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const bytes = await files.readBytes(path);
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(bytes)]), 'file');
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress(bytes.length, bytes.length);
      return toTransferResponse(response, await response.text());
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      let receivedBytes = Buffer.alloc(0);
      for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
        receivedBytes = Buffer.concat([receivedBytes, chunk]);
        await files.writeBytes(path, receivedBytes);
        onProgress(receivedBytes.length, Number(response.headers.get('content-length')));
      }
      return toTransferResponse(response, receivedBytes.toString());
    },
  };
}
