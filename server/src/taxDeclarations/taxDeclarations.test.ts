import { addFinancialYears, getFinancialYear } from '@bluewren/contract/financialYears';
import { expect, test } from 'vitest';
import { getAgencyDate } from '../../../dev/agency/family';
import type { JsonClient } from '../../../test/support/backendClient';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const currentYear = getFinancialYear(getAgencyDate());
const lastYear = addFinancialYears(currentYear, -1);

function sendDeclaration(api: JsonClient, fields: object = {}) {
  const declaration = { financialYear: lastYear, sources: ['none'], isDeclared: true, ...fields };
  return postSubmission(api, '/tax-declarations', declaration);
}

test('a declared year moves from the open years to the declarations', async () => {
  const { api } = await backend.registerFamily();

  const { reference } = (await sendDeclaration(api)).body;

  expect((await api.get('/tax-declarations')).body).toMatchObject({
    openYears: [addFinancialYears(lastYear, -1)],
    items: [{ reference, financialYear: lastYear, status: 'submitted' }],
  });
});

test('sends the customer’s own text to the agency unchanged', async () => {
  const { api, crn } = await backend.registerFamily();
  const otherSource = '<b>Nguyễn</b> & O’Brien’s stall 李明';

  await sendDeclaration(api, { sources: ['other'], otherSource });

  expect(await listAgencySubmissions(backend, crn)).toMatchObject([{ body: { otherSource } }]);
});

test.each(['none', 'lose-answer'] as const)(
  'refuses a year that was declared under the fault %s',
  async (mode) => {
    const { api, crn } = await backend.registerFamily();
    await backend.setFault(crn, mode);
    await sendDeclaration(api);

    expect((await sendDeclaration(api)).body.reason).toContain('already made a declaration');
  },
);

test('refuses a year that has not ended', async () => {
  const { api } = await backend.registerFamily();

  const response = await sendDeclaration(api, { financialYear: currentYear });

  expect(response.status).toBe(422);
  expect(response.body.reason).toContain('year that has ended');
});
