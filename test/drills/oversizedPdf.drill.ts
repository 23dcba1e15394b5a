import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createBackendClient } from '../support/backendClient';
import { createPdf } from '../support/documentFixtures';
import { createFileClient } from '../support/fileClient';
import { startServerProcess } from '../support/serverProcess';
import { postSubmission } from '../support/submissions';
import { startSuiteBackend } from '../support/suiteBackend';

const backend = await startSuiteBackend();

/** A PDF of a few kilobytes whose one object stream decompresses to 8 GB of zeros. */
function createOverCompressedPdf() {
  const zlibHeader = Buffer.from([0x78, 0x9c]);
  const block = deflateRawSync(Buffer.alloc(2 ** 24), { finishFlush: constants.Z_SYNC_FLUSH });
  const stream = deflateSync(Buffer.concat([zlibHeader, ...Array(512).fill(block)]));
  const dictionary = `<</Type/ObjStm/N 1/First 0/Filter[/FlateDecode/FlateDecode]/Length ${stream.length}>>`;
  return Buffer.concat([
    Buffer.from(`%PDF-1.7\n1 0 obj\n${dictionary}\nstream\n`),
    stream,
    Buffer.from('\nendstream\nendobj\n%%EOF\n'),
  ]);
}

async function submitToProductionServer(pdfBytes: Uint8Array) {
  const server = await startServerProcess(backend.environment);
  onTestFinished(() => server.stop());
  const { api, token } = await createBackendClient(server.url, backend.agencyUrl).registerFamily();
  const fileKey = await createFileClient(server.url, token).storeFile(pdfBytes);
  return postSubmission(api, '/document-uploads', { documents: [{ fileKey }] });
}

test('the production build accepts an ordinary PDF', async () => {
  expect((await submitToProductionServer(await createPdf({}))).status).toBe(200);
});

test('a PDF that decompresses to gigabytes is refused with a reason', async () => {
  expect(await submitToProductionServer(createOverCompressedPdf())).toMatchObject({
    status: 422,
    body: { reason: expect.stringContaining('PDF') },
  });
});
