import { hash, randomUUID } from 'node:crypto';
import { addDays } from '@bluewren/contract/dates';
import { MAX_PAGE_BYTES } from '@bluewren/contract/documentPages';
import { describe, expect, test } from 'vitest';
import { getAgencyDate } from '../../../dev/agency/family';
import {
  createNoisePhoto,
  createPagePhoto,
  createPdf,
} from '../../../test/support/documentFixtures';
import { runFileCleanUp } from '../../../test/support/fileCleanUp';
import { createFileClient } from '../../../test/support/fileClient';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const today = getAgencyDate();

const birthProof = { childName: '李明', dob: today, claimRef: 'CLM-2041' };
const changeReport = { type: 'other', answers: { description: 'Overseas', changeDate: today } };
const detailsByPath = {
  '/document-uploads': {},
  '/change-reports': changeReport,
  '/birth-proofs': birthProof,
};

async function registerWithFiles(...files: Uint8Array[]) {
  const { api, token, crn } = await backend.registerFamily('empty');
  const fileClient = createFileClient(backend.serverUrl, token);
  const documents = await Promise.all(
    files.map(async (bytes) => ({ fileKey: await fileClient.storeFile(bytes) })),
  );
  const postWithDocuments = (path: string, details: object = {}) =>
    postSubmission(api, path, { documents, ...details });
  return { api, crn, fileClient, documents, postWithDocuments };
}

describe.each(Object.entries(detailsByPath))('POST %s', (path, details) => {
  test('delivers the files to the agency unchanged and in order', async () => {
    const files = [await createPagePhoto(2), await createPdf(), await createPagePhoto(1)];
    const { crn, postWithDocuments } = await registerWithFiles(...files);

    const { body } = await postWithDocuments(path, details);

    const documents = files.map((bytes) => ({ sha256: hash('sha256', bytes) }));
    expect(await listAgencySubmissions(backend, crn)).toMatchObject([
      { reference: body.reference, body: { ...details, documents } },
    ]);
  });

  test('appears in the receipts with the status of the agency', async () => {
    const { api, crn, postWithDocuments } = await registerWithFiles(await createPagePhoto());
    const { reference } = (await postWithDocuments(path, details)).body;

    await backend.runAgencyJobs(crn);

    const { items } = (await api.get('/receipts')).body;
    expect(items).toMatchObject([{ reference, status: 'received' }]);
  });

  test('answers 404 for a file of another customer', async () => {
    const { documents } = await registerWithFiles(await createPagePhoto());
    const { postWithDocuments } = await registerWithFiles();

    expect((await postWithDocuments(path, { ...details, documents })).status).toBe(404);
  });
});

describe('page rules', () => {
  test.each([
    ['needs a password', () => [createPdf({ userPassword: 'user' })]],
    ['makes 11 pages', () => [createPdf({ pageCount: 10 }), createPagePhoto()]],
    ['over 2 MB a page', () => [createPdf({ paddingBytes: MAX_PAGE_BYTES })]],
    ['photo is over 2 MB', () => [createNoisePhoto(1600, 1600)]],
  ])('refuses with a reason that says "%s"', async (expectedReason, createFiles) => {
    const { postWithDocuments } = await registerWithFiles(...(await Promise.all(createFiles())));

    expect(await postWithDocuments('/document-uploads')).toMatchObject({
      status: 422,
      body: { reason: expect.stringContaining(expectedReason) },
    });
  });

  test('accepts an edit-protected PDF and counts its pages', async () => {
    const pdf = await createPdf({ pageCount: 4, ownerPassword: 'owner' });
    const { postWithDocuments } = await registerWithFiles(pdf);

    const { body } = await postWithDocuments('/document-uploads');

    expect(body.summary.documents).toMatchObject([{ mime: 'application/pdf', pageCount: 4 }]);
  });

  const document = { fileKey: randomUUID() };
  test.each([
    ['no documents', [], 400],
    ['a repeated file', [document, document], 400],
    ['11 files', Array.from({ length: 11 }, () => ({ fileKey: randomUUID() })), 400],
    ['a bare key', [document.fileKey], 400],
    ['a NUL in a title', [{ ...document, title: 'a\0b' }], 400],
    ['a malformed key', [{ fileKey: '../\0' }], 404],
  ])('refuses %s', async (_name, documents, expectedStatus) => {
    const { postWithDocuments } = await registerWithFiles();

    const { status } = await postWithDocuments('/document-uploads', { documents });

    expect(status).toBe(expectedStatus);
  });
});

test('a title reaches the agency unchanged', async () => {
  const { crn, documents, postWithDocuments } = await registerWithFiles(await createPdf());
  const title = 'Свидетельство 100% #1.pdf';

  await postWithDocuments('/document-uploads', { documents: [{ ...documents[0], title }] });

  const [{ body }] = await listAgencySubmissions(backend, crn);
  expect(body).toMatchObject({ documents: [{ title }] });
});

test.each([' adv 7k4m 29qd ', 'ADV – 7K4M – ٢٩QD', 'ＡＤＶ-7K4M-29QD'])(
  'the linked reference "%s" is normalised',
  async (linkedRef) => {
    const { postWithDocuments } = await registerWithFiles(await createPagePhoto());

    const { body } = await postWithDocuments('/document-uploads', { linkedRef });

    expect(body.summary.linkedRef).toBe('ADV-7K4M-29QD');
  },
);

test.each([
  ['an accepted', 'none', 200],
  ['a rejected', 'reject', 404],
] as const)(
  'after 7 days, a page of %s upload (fault %s) answers %i',
  async (_name, fault, expectedStatus) => {
    const customer = await registerWithFiles(await createPagePhoto());
    await backend.setFault(customer.crn, fault);
    await customer.postWithDocuments('/document-uploads');

    await runFileCleanUp(backend, 8);

    const { status } = await customer.fileClient.getFile(customer.documents[0].fileKey);
    expect(status).toBe(expectedStatus);
  },
);

test('a change report needs no documents', async () => {
  const { api } = await registerWithFiles();

  expect((await postSubmission(api, '/change-reports', changeReport)).status).toBe(200);
});

test('a date of birth after the current date of the agency is refused', async () => {
  const { postWithDocuments } = await registerWithFiles(await createPagePhoto());
  const dob = addDays(today, 1);

  expect(await postWithDocuments('/birth-proofs', { ...birthProof, dob })).toMatchObject({
    status: 422,
    body: { reason: 'The date of birth cannot be in the future.' },
  });
});
