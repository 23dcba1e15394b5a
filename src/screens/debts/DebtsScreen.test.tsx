import { screen } from '@testing-library/react-native';
import { renderFeature } from '../../../test/support/renderApp';

const debt = {
  id: 'debt-1',
  description: 'Overpayment',
  originalAmountCents: 20000,
  balanceCents: 5000,
  repaymentPerFortnightCents: 2400,
  nextDeduction: '2027-01-12',
};

function renderDebts(debts: unknown[]) {
  return renderFeature('money-owed', 'empty', { records: { debts } });
}

test('shows the date of the last deduction as the expected finish', async () => {
  await renderDebts([debt]);

  expect(await screen.findByText('9 February 2027')).toBeOnTheScreen();
});

test('shows the repaid share as progress', async () => {
  await renderDebts([debt]);

  expect(
    await screen.findByRole('progressbar', { name: 'Repaid so far' }),
  ).toHaveAccessibilityValue({ now: 75 });
});

test('shows "You owe nothing" when every debt is repaid', async () => {
  await renderDebts([{ ...debt, balanceCents: 0 }]);

  expect(await screen.findByText('You owe nothing')).toBeOnTheScreen();
});

test('does not show "You owe nothing" when the only debt is malformed', async () => {
  await renderDebts([{ ...debt, balanceCents: 'unknown' }]);

  expect(await screen.findByText('This list is incomplete')).toBeOnTheScreen();
  expect(screen.queryByText('You owe nothing')).toBeNull();
});
