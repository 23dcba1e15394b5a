import { readFile } from 'node:fs/promises';
import {
  addFinancialYears,
  formatFinancialYear,
  getFinancialYear,
  getFinancialYearRange,
} from '@bluewren/contract/financialYears';
import { formatMoney } from '@bluewren/contract/money';
import { sumAmounts, type Payment } from '@bluewren/contract/payments';
import { createPayment, createScheduledPayment, getRelativeDate } from '../support/paymentRows';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { applyDatePreset, openFilterSheet, waitForSavedHistory } from './support/paymentSteps';

test('Home opens the next payment, which explains its change and links to money owed', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();

  await phone.pressButton(/^Next payment In 5 days \$612\.44/);

  await expect(phone.getText('$24.00 less than last time')).toBeVisible();
  await expect(phone.getText('Debt repayment of $24.00 starts with this payment.')).toBeVisible();
  await expect(phone.getText('Account ending 4821')).toBeVisible();
  await checkScreen(page, 'payment-next');
  await phone.pressButton('See money owed');
  await expect(phone.getHeading('Money owed')).toBeVisible();
});

test('Payments lists each section, and a detail leads to help', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await phone.getTab('Payments').click();
  await expect(phone.getHeading(/^Paid to you since/)).toBeVisible();
  await checkScreen(page, 'payments-past');
  await phone.getTab('Upcoming').click();
  await expect(phone.getHeading(/^Total scheduled/)).toBeVisible();
  await checkScreen(page, 'payments-upcoming');
  await phone.getTab('Past').click();
  await phone.pressButton(/^Child Care Benefit, \$84\.00, Cancelled/);

  await expect(phone.getText(/It is not counted in any total/)).toBeVisible();
  await checkScreen(page, 'payment-cancelled');
  await phone.pressButton('Payment missing or wrong?');
  await expect(page.getByRole('button', { name: /payment/i, expanded: true })).toBeVisible();
});

test('in airplane mode, a parent finds last financial year’s total and why the latest payment is lower', async ({
  page,
  phone,
  backend,
}) => {
  const { api } = await backend.registerDevice(await phone.signInNewFamily());
  const lastYear = addFinancialYears(getFinancialYear(getRelativeDate(0)), -1);
  const { from, to } = getFinancialYearRange(lastYear);
  const rows: Payment[] = (await api.get(`/payments?from=${from}&to=${to}&limit=1000`)).body.items;
  const paidCents = sumAmounts(
    rows.filter((row) => row.kind === 'payment' && row.status === 'paid'),
  );
  await waitForSavedHistory(page);
  await phone.setAirplaneMode(true);
  await phone.restartAndUnlock();

  await phone.getTab('Payments').click();
  await expect(phone.getText(/^Offline\. Showing what was saved at/)).toBeVisible();
  await phone.pressButton(/^Family Tax Benefit, \$636\.44, Paid/);
  await expect(phone.getText('Rent Assistance went down by $18.20.')).toBeVisible();
  await expect(phone.getText(/^The rent you pay went down/)).toBeVisible();
  await checkScreen(page, 'payment-lower-offline');
  await phone.pressButton('Back');
  await applyDatePreset(phone, 'Last financial year');

  await expect(
    phone.getHeading(`Paid to you in ${formatFinancialYear(lastYear)}, ${formatMoney(paidCents)}`),
  ).toBeVisible();
  await checkScreen(page, 'payments-last-year-offline');
});

test('Home adds up the payments of the next payment day, and lists them', async ({
  page,
  phone,
}) => {
  const payments = [
    createScheduledPayment(3, { amountCents: 41_230 }),
    createScheduledPayment(3, { amountCents: 8820, type: 'Child Care Benefit' }),
  ];
  await phone.signInNewFamily('typical', { payments });

  await phone.pressButton(/^Next payment In 3 days \$500\.50/);
  await expect(phone.getHeading('2 payments')).toBeVisible();
  await checkScreen(page, 'payment-day');
  await phone.pressButton(/^Child Care Benefit, \$88\.20/);

  await expect(phone.getHeading('Child Care Benefit')).toBeVisible();
});

test('a search and a type filter narrow the transactions, and each can be removed', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily('managed');
  await phone.getTab('Payments').click();
  await phone.getTab('Transactions').click();
  await expect(phone.getHeading(/^Total since/)).toBeVisible();
  await checkScreen(page, 'payments-transactions');

  await openFilterSheet(phone);
  await phone.getField('Words or amount').fill('pho huong');
  await page.getByRole('checkbox', { name: 'Card purchase' }).click();
  await page.getByRole('radio', { name: 'All dates' }).click();
  await checkScreen(page, 'payments-filter');
  await phone.pressButton('Show results');
  await expect(phone.getButton(/^Phở Hương/).first()).toBeVisible();
  await expect(phone.getButton(/^(?!Phở Hương).*, Completed, /)).toHaveCount(0);
  await checkScreen(page, 'payments-filtered');

  await phone.pressButton('Remove filter “pho huong”');
  await phone.pressButton('Remove filter Card purchase');
  await expect(phone.getText(/^\$[\d,.]+ in$/)).toBeVisible();
});

test('a custom range that ends before it starts is explained', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.getTab('Payments').click();
  await openFilterSheet(phone);

  await page.getByRole('radio', { name: 'Custom dates' }).click();
  await phone.pickDate('Start date', '2026-07-02');
  await phone.pickDate('End date', '2026-07-01');
  await phone.pressButton('Show results');

  await expect(phone.getText(/^The end date is before the start date/)).toBeInViewport();
  await checkScreen(page, 'payments-filter-error');
});

test('bars narrow a 10,000-row history to a year, then to a month', async ({ page, phone }) => {
  await phone.signInNewFamily('long');
  await phone.getTab('Payments').click();
  await phone.getTab('Transactions').click();
  await applyDatePreset(phone, 'All dates');
  await expect(phone.getHeading(/^Total for all dates/)).toBeVisible();
  await checkScreen(page, 'payments-long');
  const financialYear = addFinancialYears(getFinancialYear(getRelativeDate(0)), -7);
  const month = `October ${financialYear.slice(0, 4)}`;

  await phone.pressButton(new RegExp(`^${formatFinancialYear(financialYear)},`));
  await phone.pressButton(new RegExp(`^${month},`));

  await expect(phone.getHeading(new RegExp(`^Total in ${month},`))).toBeVisible();
  await expect(phone.getHeading(new RegExp(`^${month},`))).toBeInViewport();
  await checkScreen(page, 'payments-month');
});

test('scrolling reaches the oldest of 1,200 rows', async ({ page, phone }) => {
  const payments = Array.from({ length: 1200 }, (_, index) =>
    createPayment({ date: getRelativeDate(-index), type: `Payment ${index + 1}` }),
  );
  await phone.signInNewFamily('typical', { payments });
  await phone.getTab('Payments').click();
  await applyDatePreset(phone, 'All dates');
  await phone.getHeading(/^Total paid to you/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(phone.getText('Payment 1200')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('the shared CSV holds the filtered rows, with formulas and markup as text', async ({
  page,
  phone,
}) => {
  const date = getRelativeDate(-1);
  const payments = [
    createPayment({ kind: 'transaction', date, description: '=SUM(A1)', amountCents: -3850 }),
    createPayment({ kind: 'transaction', date, description: '<b>x</b>', amountCents: 500 }),
    createPayment({ kind: 'transaction', date: '2020-01-01', description: 'Outside the range' }),
  ];
  await phone.signInNewFamily('typical', { payments });
  await phone.getTab('Payments').click();
  await phone.getTab('Transactions').click();
  await expect(phone.getText('<b>x</b>')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton('Share as a spreadsheet'),
  ]);

  const [, ...lines] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines.sort()).toEqual([
    `${date},Family Tax Benefit,"'=SUM(A1)",Completed,-38.50,-38.50,,,`,
    `${date},Family Tax Benefit,<b>x</b>,Completed,5.00,5.00,,,`,
  ]);
});

test('a family with no payments sees an explanation on Home and in Payments', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily('empty');
  await expect(phone.getText('Nothing scheduled')).toBeVisible();
  await checkScreen(page, 'home-no-payment');

  await phone.pressButton(/See past payments$/);

  await expect(phone.getHeading('No payments yet')).toBeVisible();
  await checkScreen(page, 'payments-empty');
});

for (const timezoneId of ['Australia/Perth', 'Australia/Sydney', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('picking 1 July lists the payment dated 1 July', async ({ page, phone }) => {
      const payments = ['2026-06-30', '2026-07-01', '2026-07-02'].map((date) =>
        createPayment({ date }),
      );
      await phone.signInNewFamily('typical', { payments });
      await phone.getTab('Payments').click();
      await openFilterSheet(phone);

      await page.getByRole('radio', { name: 'Custom dates' }).click();
      await phone.pickDate('Start date', '2026-07-01');
      await phone.pickDate('End date', '2026-07-01');
      await phone.pressButton('Show results');

      await expect(phone.getHeading('July 2026, $612.44')).toBeVisible();
      await expect(phone.getText('Wed 1 Jul')).toBeVisible();
    });
  });
}
