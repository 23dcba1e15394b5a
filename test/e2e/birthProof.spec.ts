import { addDays } from '@bluewren/contract/dates';
import { getAgencyDate } from '../../dev/agency/family';
import { createPagePhoto } from '../support/documentFixtures';
import { listAgencySubmissions } from '../support/submissions';
import { checkScreen } from './support/checkScreen';
import { chooseFiles } from './support/chooseFiles';
import { expect, test } from './support/fixtures';

test('an empty proof of birth says what is missing', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Newborn');
  await checkScreen(page, 'birth-proof');

  await phone.pressButton('Review details');

  await expect(page.getByRole('alert')).toContainText([
    'Enter your baby’s name.',
    'Choose a date.',
    'Enter the reference of your claim.',
    'Add at least one page.',
  ]);
});

test('a proof of birth ends with a receipt', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  const dob = addDays(getAgencyDate(), -10);
  await phone.pressButton('Newborn');
  await phone.getField('Baby’s full name').fill('An Nguyễn');
  await phone.pickDate('Date of birth', dob);
  await phone.getField('Claim reference').fill('clm 7k4m 29qd');
  await chooseFiles(phone, 'Take a photo', { 'proof.jpg': await createPagePhoto() });
  await expect(phone.getText('1 of 10 pages')).toBeVisible();

  await phone.pressButton('Review details');
  await phone.pressButton('Send proof of birth');

  await expect(phone.getHeading('Proof of birth sent')).toBeVisible();
  await checkScreen(page, 'birth-proof-receipt');
  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { body: { childName: 'An Nguyễn', dob, claimRef: 'CLM-7K4M-29QD', documents: [{}] } },
  ]);
});
