/** A client of the `/files` routes for the customer who holds `token`. */
export function createFileClient(serverUrl: string, token: string) {
  const headers = { authorization: `Bearer ${token}` };

  async function postFile(bytes: Uint8Array, fileName = 'file', declaredType = '') {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(bytes)], { type: declaredType }), fileName);
    const response = await fetch(`${serverUrl}/files`, { method: 'POST', headers, body });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }

  return {
    postFile,

    /** Uploads `bytes` and returns the `fileKey`. */
    async storeFile(bytes: Uint8Array): Promise<string> {
      const { status, body } = await postFile(bytes);
      if (status !== 200) {
        throw new Error(`POST /files returned ${status}: ${body.reason}`);
      }
      return body.fileKey;
    },

    async getFile(fileKey: string) {
      const response = await fetch(`${serverUrl}/files/${fileKey}`, { headers });
      const bytes = Buffer.from(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, bytes };
    },
  };
}
