import { expect, test } from 'vitest';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { detailsSource } from './detailsSource';

const backend = await startSuiteBackend();

const address = { line1: '7 O’Brien Place', suburb: 'Gillen', state: 'NT', postcode: '0870' };
const typedBankAccount = { bsb: '062-000', accountNumber: '0012 3456 78', accountName: '李明' };

test.each([
  ['address', address, { address }],
  [
    'accommodation',
    { accommodationType: 'own' },
    { accommodation: { accommodationType: 'own', rentFortnightlyCents: null } },
  ],
  [
    'contact',
    { mobile: '+61 491 570 159', email: 'a@example.com.au' },
    { contact: { mobile: '0491570159', email: 'a@example.com.au' } },
  ],
  [
    'bank-account',
    typedBankAccount,
    { bankAccount: { bsb: '062000', accountEnding: '5678', accountName: '李明' } },
  ],
])('GET /details shows a change of %s', async (section, body, expectedDetails) => {
  const { api } = await backend.registerFamily();

  await postSubmission(api, `/details/${section}`, body);

  expect((await api.get('/details')).body).toMatchObject(expectedDetails);
});

test('the agency receives the whole account number with its leading zeros', async () => {
  const { api, crn } = await backend.registerFamily();

  await postSubmission(api, '/details/bank-account', typedBankAccount);

  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { body: { accountNumber: '0012345678' } },
  ]);
});

test('no response contains the whole account number', async () => {
  const { api } = await backend.registerFamily();

  const responses = [
    await postSubmission(api, '/details/bank-account', typedBankAccount),
    await api.get('/details'),
    await api.get('/receipts'),
  ];

  for (const { body } of responses) {
    expect(JSON.stringify(body)).toContain('"5678"');
    expect(JSON.stringify(body)).not.toContain('0012345678');
  }
});

test('a gateway response with more than four digits in accountEnding is invalid', () => {
  const { error } = detailsSource.responseSchema.validate({
    address: null,
    accommodation: null,
    contact: {},
    bankAccount: { bsb: '062000', accountEnding: '0012345678', accountName: 'Alex Sample' },
  });

  expect(error?.details).toMatchObject([{ path: ['bankAccount', 'accountEnding'] }]);
});

test('a bank change redirects the scheduled payments', async () => {
  const { api } = await backend.registerFamily();
  await api.get('/payments');

  await postSubmission(api, '/details/bank-account', typedBankAccount);

  expect((await api.get('/payments?limit=1')).body.items).toMatchObject([
    { status: 'scheduled', accountEnding: '5678' },
  ]);
});

test('a 5-digit BSB is refused before it reaches the agency', async () => {
  const { api, crn } = await backend.registerFamily();

  const response = await postSubmission(api, '/details/bank-account', {
    ...typedBankAccount,
    bsb: '12345',
  });

  expect(response).toMatchObject({ status: 400, body: { reason: 'The BSB must be 6 digits.' } });
  expect(await listAgencySubmissions(backend, crn)).toEqual([]);
});

test('a contact change updates the e-mail address in the profile copy', async () => {
  const { api, customerId } = await backend.registerFamily();
  await api.get('/home');
  await postSubmission(api, '/details/contact', { mobile: '0491570159', email: 'a@example.com' });

  await api.get('/home');

  const profileCopy = await backend.server.database
    .selectFrom('record_copies')
    .select('body')
    .where('customer_id', '=', customerId)
    .where('resource', '=', 'profile')
    .executeTakeFirstOrThrow();
  expect(profileCopy.body).toMatchObject({ email: 'a@example.com' });
});
