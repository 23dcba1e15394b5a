import type { Letter } from '@bluewren/contract/letters';
import { expect, test } from 'vitest';
import type { FamilyOptions, JsonClient } from '../../../test/support/backendClient';
import { createFileClient } from '../../../test/support/fileClient';
import { extractFirstPageText } from '../../../test/support/pdfText';
import { createUnreadLetters } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend({ environment: { LOG_LEVEL: 'silent' } });

async function listLetters(api: JsonClient, path = '/letters'): Promise<Letter[]> {
  return (await api.get(path)).body.items;
}

async function listReadSubjects(api: JsonClient, path?: string) {
  return (await listLetters(api, path)).filter(({ read }) => read).map(({ subject }) => subject);
}

async function registerWithLetters(options?: FamilyOptions) {
  const customer = await backend.registerFamily('typical', options);
  const letters = await listLetters(customer.api);
  const files = createFileClient(backend.serverUrl, customer.token);
  return { ...customer, files, letters, letter: letters[0] as Letter };
}

test('lists letters newest first, whatever the gateway’s order', async () => {
  const { letters } = await registerWithLetters({
    records: { letters: createUnreadLetters(3).reverse() },
  });

  expect(letters.map(({ subject }) => subject)).toEqual(['Letter 1', 'Letter 2', 'Letter 3']);
});

test('omits a malformed letter and reports the list as incomplete', async () => {
  const letters = [...createUnreadLetters(1), { id: 'bad', subject: 'No date' }];
  const { api } = await registerWithLetters({ records: { letters } });

  expect((await api.get('/letters')).body).toMatchObject({
    items: [{ subject: 'Letter 1' }],
    skippedCount: 1,
  });
});

test('marks only the one letter of 60 as read', async () => {
  const { api, letters } = await registerWithLetters({
    records: { letters: createUnreadLetters(60) },
  });

  await api.post(`/letters/${letters[2]?.id}/read`);

  expect(await listReadSubjects(api)).toEqual(['Letter 3']);
});

test('lowers the unread count on Home once for a letter that is marked twice', async () => {
  const { api, letter } = await registerWithLetters({
    records: { letters: createUnreadLetters(3) },
  });

  await api.post(`/letters/${letter.id}/read`);
  await api.post(`/letters/${letter.id}/read`);

  expect((await api.get('/home')).body.unreadLetterCount).toBe(2);
});

test('keeps a read mark that is made while the gateway is down', async () => {
  const { api, crn, letter } = await registerWithLetters({
    records: { letters: createUnreadLetters(2) },
  });
  await backend.setFault(crn, 'down');

  await api.post(`/letters/${letter.id}/read`);
  await backend.setFault(crn, 'none');

  expect(await listReadSubjects(api, '/letters?refresh=true')).toEqual(['Letter 1']);
});

test('reports a read to the agency', async () => {
  const { api, crn, letter } = await registerWithLetters({
    records: { letters: createUnreadLetters(2) },
  });

  await api.post(`/letters/${letter.id}/read`);

  await expect
    .poll(() => listReadSubjects(backend.agencyApi, `/control/families/${crn}/letters`))
    .toEqual(['Letter 1']);
});

test.each(['Linh Nguyễn', 'Jo O’Brien', '李明', '<b>x</b>'])(
  'addresses the PDF to %s',
  async (name) => {
    const { files, letter } = await registerWithLetters({ profile: { name, preferredName: name } });

    const { bytes } = await files.getFile(letter.fileKey);

    expect(await extractFirstPageText(bytes)).toContain(`Dear ${name},`);
  },
);

test('opens a letter whose gateway id has URL metacharacters', async () => {
  const letters = [{ ...createUnreadLetters(1)[0], id: '2026/07 #1?' }];
  const { files, letter } = await registerWithLetters({ records: { letters } });

  expect((await files.getFile(letter.fileKey)).status).toBe(200);
});

test('serves concurrent first downloads of a letter', async () => {
  const { files, letter } = await registerWithLetters();

  const responses = await Promise.all([1, 2, 3].map(() => files.getFile(letter.fileKey)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('serves an opened letter while the gateway is down', async () => {
  const { crn, files, letter } = await registerWithLetters();
  const { bytes } = await files.getFile(letter.fileKey);
  await backend.setFault(crn, 'down');

  expect((await files.getFile(letter.fileKey)).bytes).toEqual(bytes);
});

test('does not store a gateway error page as the letter', async () => {
  const { crn, files, letter } = await registerWithLetters();
  await backend.setFault(crn, 'malformed');

  const failedResponse = await files.getFile(letter.fileKey);
  await backend.setFault(crn, 'none');
  const { bytes } = await files.getFile(letter.fileKey);

  expect(failedResponse.status).toBe(502);
  expect(await extractFirstPageText(bytes)).toContain(letter.subject);
});

test('changes the subscription at the agency', async () => {
  const { api } = await backend.registerFamily('empty');
  await api.get('/letter-subscription');

  await api.put('/letter-subscription', { subscribed: true });

  expect((await api.get('/letter-subscription')).body.subscribed).toBe(true);
});

test('returns the agency’s reason for refusing a subscription change', async () => {
  const { api, crn } = await backend.registerFamily('empty');
  await backend.setFault(crn, 'reject');

  const response = await api.put('/letter-subscription', { subscribed: true });

  expect(response).toMatchObject({
    status: 422,
    body: { reason: expect.stringContaining('during a review') },
  });
});
