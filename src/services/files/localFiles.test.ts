import { expect, test } from 'vitest';
import { createTestDevice } from '../../../test/support/device/createTestDevice';
import { shareLocalFile, shareTextFile } from './sharing';
import { wipeLocalFiles } from './wipeLocalFiles';

test.each([
  ['Свидетельство 100% #1.pdf', 'Свидетельство 100% #1.pdf'],
  ['Lease', 'Lease.pdf'],
  ['Rent 1/7: "final"', 'Rent 1 7 final.pdf'],
  ['../../secret', 'secret.pdf'],
  ['???', 'document.pdf'],
  ['😀'.repeat(100), `${'😀'.repeat(60)}.pdf`],
])('shares a PDF titled %s under a valid file name', async (title, expectedFileName) => {
  const device = createTestDevice();
  await device.files.writeText('cache/a.pdf', '%PDF-');

  await shareLocalFile(device, { path: 'cache/a.pdf', title, mime: 'application/pdf' });

  expect(device.sharing.sharedFiles).toMatchObject([{ fileName: expectedFileName }]);
});

test('shares text as a UTF-8 file and keeps no copy', async () => {
  const device = createTestDevice();

  await shareTextFile(device, { fileName: 'payments.csv', mime: 'text/csv', text: 'Nguyễn' });

  expect(device.sharing.sharedFiles).toEqual([
    { fileName: 'payments.csv', mime: 'text/csv', bytes: Buffer.from('Nguyễn') },
  ]);
  expect(device.files.contents.size).toBe(0);
});

test('wipes every private file except those of the upload queue', async () => {
  const device = createTestDevice();
  for (const path of ['cache/a.pdf', 'staging/b', 'c.jpg', 'uploads/page.jpg']) {
    await device.files.writeText(path, 'content');
  }

  await wipeLocalFiles({ device });

  expect([...device.files.contents.keys()]).toEqual(['uploads/page.jpg']);
});

test('wipes the system’s temporary files', async () => {
  const device = createTestDevice();
  device.files.temporaryFiles.set('file:///tmp/share/Lease.pdf', new Uint8Array(1));

  await wipeLocalFiles({ device });

  expect(device.files.temporaryFiles.size).toBe(0);
});
