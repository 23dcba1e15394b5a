import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createPayment,
  createScheduledPayment,
  getRelativeDate,
} from '../../../test/support/paymentRows';
import { backend, renderFeature } from '../../../test/support/renderApp';
import { ApiError } from '../../services/api/ApiError';
import { paymentHistoryRecord } from '../../services/payments/paymentHistoryRecord';
import { homeRecord } from '../../services/records/homeRecord';
import { refreshRecord } from '../../services/records/recordQueries';

const DAY_MS = 24 * 60 * 60_000;
const recentPayment = createPayment({ date: getRelativeDate(-3), description: '<b>x</b>' });
const RECENT_PAYMENT_ROW = /^Family Tax Benefit, \$612\.44, Paid/;

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderWithSavedHistory(featureId: 'home' | 'payments', payments: unknown[]) {
  const app = await renderFeature(featureId, 'empty', { payments });
  await waitFor(() => expect(paymentHistoryRecord.readSaved(app.account)).toBeDefined());
  await waitFor(() => expect(app.account.queryClient.isFetching()).toBe(0));
  return {
    ...app,
    replaceAgencyRows: (items: unknown[]) =>
      backend.agencyApi.put(`/control/families/${app.crn}/payments`, { items }),
    advancePhoneDate: (dayCount: number) =>
      act(async () => {
        app.device.clock.offsetMs = dayCount * DAY_MS;
        app.device.lifecycle.emit('active');
      }),
  };
}

afterEach(() => jest.restoreAllMocks());

test('Home moves on to the next saved payment day once its saved day has passed', async () => {
  const app = await renderWithSavedHistory('home', [
    createScheduledPayment(2),
    createScheduledPayment(9, { status: 'cancelled' }),
    createScheduledPayment(16, { amountCents: 41_230 }),
    createScheduledPayment(16, { amountCents: 8820 }),
  ]);

  await app.advancePhoneDate(5);

  expect(await screen.findByText('$500.50')).toBeOnTheScreen();
});

test('Home does not claim that nothing is scheduled when every saved day has passed', async () => {
  const app = await renderWithSavedHistory('home', [createScheduledPayment(2)]);

  await app.advancePhoneDate(5);

  expect(await screen.findByText('Not known yet')).toBeOnTheScreen();
});

test('the detail agrees with Home after a refresh of Home changes the next payment', async () => {
  const app = await renderWithSavedHistory('home', [createScheduledPayment(2)]);
  await app.replaceAgencyRows([createScheduledPayment(2, { type: 'Top-up', amountCents: 100 })]);
  await act(() => refreshRecord(app.account, homeRecord));

  await pressButton('$1.00');

  expect(await screen.findByRole('heading', { name: 'Top-up' })).toBeOnTheScreen();
});

test('pulling Payments to refresh also updates the next payment on Home', async () => {
  const app = await renderWithSavedHistory('payments', [createScheduledPayment(2)]);
  await app.replaceAgencyRows([createScheduledPayment(2, { amountCents: 100 })]);

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));

  expect(await screen.findByText('$1.00')).toBeOnTheScreen();
});

test('a cancelled payment is listed and marked, and is not in the total', async () => {
  const cancelled = createPayment({ date: recentPayment.date, status: 'cancelled' });
  await renderWithSavedHistory('payments', [recentPayment, cancelled]);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^Paid to you .*, \$612\.44$/ })).toBeOnTheScreen();
});

test('says that the list is incomplete when a gateway row is malformed', async () => {
  await renderWithSavedHistory('payments', [recentPayment, { id: 'malformed' }]);

  expect(await screen.findByText('This list is incomplete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: RECENT_PAYMENT_ROW })).toBeOnTheScreen();
});

test('keeps the list and states its age while the gateway is down', async () => {
  const { crn, account } = await renderWithSavedHistory('payments', [recentPayment]);
  await backend.setFault(crn, 'down');

  await act(() => refreshRecord(account, paymentHistoryRecord));

  expect(
    await screen.findByText(/^The agency is not answering\. Showing what it sent/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: RECENT_PAYMENT_ROW })).toBeOnTheScreen();
});

test('"Try again" loads the list after a timeout', async () => {
  const fetchSpy = jest
    .spyOn(paymentHistoryRecord, 'fetchLatest')
    .mockRejectedValue(new ApiError('timeout'));
  await renderFeature('payments', 'empty', { payments: [recentPayment] });
  await screen.findByText('That took too long');
  fetchSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: RECENT_PAYMENT_ROW })).toBeOnTheScreen();
});

test('a detail shows markup in a description as text', async () => {
  await renderWithSavedHistory('payments', [recentPayment]);

  await pressButton(RECENT_PAYMENT_ROW);

  expect(await screen.findByText('<b>x</b>')).toBeOnTheScreen();
});

test('an open detail says so when the agency removes its payment', async () => {
  const app = await renderWithSavedHistory('payments', [recentPayment]);
  await pressButton(RECENT_PAYMENT_ROW);
  await app.replaceAgencyRows([]);

  await act(() => refreshRecord(app.account, paymentHistoryRecord));

  expect(await screen.findByText('This payment is no longer listed')).toBeOnTheScreen();
});

test('a search that matches only older payments offers all dates', async () => {
  const oldPayment = createPayment({ date: '2020-05-05', amountCents: 8400 });
  await renderWithSavedHistory('payments', [recentPayment, oldPayment]);
  await pressButton(/search and filter$/);
  fireEvent.changeText(await screen.findByLabelText('Words or amount'), '$84');
  await pressButton('Show results');

  await pressButton('Show all dates');

  expect(
    await screen.findByRole('heading', { name: 'Total paid to you, $84.00' }),
  ).toBeOnTheScreen();
});

test('removing the period of a tapped bar restores the previous range', async () => {
  const payments = ['2020-04-05', '2020-05-05'].map((date) => createPayment({ date }));
  await renderWithSavedHistory('payments', payments);
  await pressButton('Show all dates');
  await pressButton('April 2020, $612.44');
  await screen.findByRole('heading', { name: 'Paid to you in April 2020, $612.44' });

  await pressButton('Remove filter April 2020');

  expect(
    await screen.findByRole('heading', { name: 'Total paid to you, $1,224.88' }),
  ).toBeOnTheScreen();
});

test('says so when the spreadsheet cannot be shared', async () => {
  const { device } = await renderWithSavedHistory('payments', [recentPayment]);
  jest.spyOn(device.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share as a spreadsheet');

  expect(await screen.findByText(/^Could not share the spreadsheet/)).toBeOnTheScreen();
});
