import { addDays } from '@bluewren/contract/dates';
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { getAgencyDate } from '../../../dev/agency/family';
import { pressWhenEnabled } from '../../../test/support/formSteps';
import { backend, renderFeature } from '../../../test/support/renderApp';
import { listAgencySubmissions } from '../../../test/support/submissions';
import { getRecordQueryKey } from '../../services/records/recordQueries';
import { incomeEstimateRecord } from '../incomeEstimate/incomeEstimateRecord';

async function sendAdvance() {
  await userEvent.type(await screen.findByLabelText('How much do you need?'), '400');
  await pressWhenEnabled('Review claim');
  await pressWhenEnabled('Send claim');
  await screen.findByRole('heading', { name: 'Advance claim sent' });
}

async function pickDate(fieldLabel: string, date: string) {
  await pressWhenEnabled(new RegExp(`^${fieldLabel},`));
  await fireEventAsync.changeText(screen.getByLabelText('Date picker'), date);
}

test('the advance repayment follows the typed amount', async () => {
  await renderFeature('advance');

  await userEvent.type(await screen.findByLabelText('How much do you need?'), '400');

  expect(screen.getByText('$30.80 a fortnight')).toBeOnTheScreen();
});

test('a money field hides its own dollar sign when the pasted amount has one', async () => {
  await renderFeature('advance');
  const amountField = await screen.findByLabelText('How much do you need?');
  const dollarSign = screen.getByText('$', { includeHiddenElements: true });

  await userEvent.paste(amountField, '$400');

  expect(dollarSign).not.toBeOnTheScreen();
});

test('a receipt copies its reference number', async () => {
  const { crn, device } = await renderFeature('advance');
  await sendAdvance();

  await pressWhenEnabled('Copy reference number');

  const [{ reference }] = await listAgencySubmissions(backend, crn);
  expect(device.system.copiedTexts).toEqual([reference]);
});

test('Receipts lists a claim that was sent', async () => {
  await renderFeature('advance');
  await sendAdvance();
  await pressWhenEnabled('Done');

  await pressWhenEnabled('Receipts');

  expect(await screen.findByRole('button', { name: /Advance claim/ })).toHaveTextContent(/ADV-/);
});

test('a single customer has no field for a partner’s income', async () => {
  await renderFeature('income-estimate', 'managed');

  expect(await screen.findByLabelText('Your income')).toHaveDisplayValue('26000');
  expect(screen.queryByLabelText('Your partner’s income')).toBeNull();
});

test('a refreshed estimate updates only the prefilled amounts that were not edited', async () => {
  const { account } = await renderFeature('income-estimate');
  await userEvent.paste(await screen.findByLabelText('Your income'), '55000');
  const record = incomeEstimateRecord.readSaved(account);
  Object.assign(record.data.items[0], { customerAmount: 41_000, partnerAmount: 25_000 });

  await act(async () =>
    account.queryClient.setQueryData(getRecordQueryKey(incomeEstimateRecord), record),
  );

  expect(await screen.findByDisplayValue('25000')).toHaveAccessibleName('Your partner’s income');
  expect(screen.getByLabelText('Your income')).toHaveDisplayValue('55000');
});

test('correcting the first day of care clears the error on the last day', async () => {
  await renderFeature('child-care', 'managed');
  await pressWhenEnabled(/^Claim benefit/);
  await pickDate('First day of care', getAgencyDate());
  await pickDate('Last day of care', addDays(getAgencyDate(), -1));
  await pressWhenEnabled('Review claim');
  await screen.findByText('The last day cannot be before the first day.');

  await pickDate('First day of care', addDays(getAgencyDate(), -7));

  expect(screen.queryByText('The last day cannot be before the first day.')).toBeNull();
});

test('the iOS wheel applies its first financial year on "Done"', async () => {
  await renderFeature('no-tax-return');
  await pressWhenEnabled('Financial year, Choose one');

  await pressWhenEnabled('Done');

  expect(screen.getByRole('button', { name: /^Financial year, \d{4}–\d{2}$/ })).toBeOnTheScreen();
});
