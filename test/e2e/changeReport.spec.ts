import { createPagePhoto } from '../support/documentFixtures';
import { listAgencySubmissions } from '../support/submissions';
import { checkScreen } from './support/checkScreen';
import { chooseFiles } from './support/chooseFiles';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

function chooseType({ page }: PhoneDriver, label: string) {
  return page.getByRole('combobox', { name: 'What has changed?' }).selectOption({ label });
}

function chooseAnswer({ page }: PhoneDriver, question: string, answer: string) {
  const group = page.getByRole('radiogroup', { name: question });
  return group.getByRole('radio', { name: answer, exact: true }).click();
}

async function fillWorkReport(phone: PhoneDriver) {
  await phone.pressButton('Report a change');
  await chooseType(phone, 'Work');
  await chooseAnswer(phone, 'Who is this about?', 'Me');
  await chooseAnswer(phone, 'How has the work changed?', 'Started a job');
  await phone.getField('Employer or business name').fill('O’Brien Bakery');
  await phone.pickDate('Date of the change', '2026-01-05');
  await phone.getField('Usual hours a week').fill('22.5');
  await phone.getField('Pay a fortnight, before tax').fill('1,200.5');
  await chooseFiles(phone, 'Take a photo', { 'payslip.jpg': await createPagePhoto() });
  await expect(phone.getText('1 of 10 pages')).toBeVisible();
}

test('a separation is reported, and the form points to 1800RESPECT', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Report a change');
  await checkScreen(page, 'change-report-start');
  await chooseType(phone, 'Relationship');
  await chooseAnswer(phone, 'What happened?', 'I separated from my partner');
  await checkScreen(page, 'change-report-relationship');
  await phone.pickDate('Date of the change', '2026-01-05');
  await phone.getField('Their full name').fill('Sam Sample');
  await chooseAnswer(phone, 'Do you still live in the same home?', 'No');
  await chooseAnswer(phone, 'Who do the children live with?', 'Me');
  await chooseAnswer(phone, 'Is it safe for the agency to contact them?', 'No');
  await phone.getButton('Delete draft').scrollIntoViewIfNeeded();
  await expect(phone.getText(/1800RESPECT.*1800\s737\s732/)).toBeVisible();
  await checkScreen(page, 'change-report-support');

  await phone.pressButton('Review report');
  await checkScreen(page, 'change-report-review');
  await phone.pressButton('Send report');

  await expect(phone.getHeading('Change reported')).toBeVisible();
});

test('a draft with an attachment survives closing the app', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await fillWorkReport(phone);

  await phone.restartAndUnlock();
  await phone.pressButton('Report a change');
  await phone.pressButton('Review report');
  await phone.pressButton('Send report');

  await expect(phone.getHeading('Change reported')).toBeVisible();
  await checkScreen(page, 'change-report-receipt');
  const answers = { employer: 'O’Brien Bakery', weeklyHours: 22.5, fortnightlyPayCents: 120_050 };
  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { body: { type: 'work', answers, documents: [{}] } },
  ]);
});

test('a lost answer, a restart and "Try again" make one report', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await fillWorkReport(phone);
  await backend.setFault(crn, 'lose-answer');
  await phone.pressButton('Review report');
  await phone.pressButton('Send report');
  await expect(phone.getButton('Try again')).toBeVisible();
  await backend.setFault(crn, 'none');

  await phone.restartAndUnlock();
  await phone.pressButton('Report a change');
  await phone.pressButton('Try again');

  await expect(phone.getHeading('Change reported')).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toHaveLength(1);
});

test('a deleted draft does not return', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await fillWorkReport(phone);

  await phone.pressButton('Delete draft');
  await phone.pressButton('Delete');
  await phone.pressButton('Back');
  await phone.pressButton('Report a change');

  await expect(page.getByRole('combobox', { name: 'What has changed?' })).toHaveValue('');
});

test('leaving the form cancels the transfer and keeps the draft', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await fillWorkReport(phone);
  await page.route('**/files', () => undefined);
  const cancellation = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/files'),
  );
  await phone.pressButton('Review report');
  await phone.pressButton('Send report');
  await expect(phone.getText(/^Sending page 1 of 1/)).toBeVisible();

  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await cancellation;
  await phone.pressButton('Report a change');
  await expect(phone.getText('1 of 10 pages')).toBeVisible();
});
