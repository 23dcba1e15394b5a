import { toLocalCalendarDate } from '@bluewren/contract/dates';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderFeature } from '../../../test/support/renderApp';

const DAY_MS = 24 * 60 * 60_000;

const cardExpiringToday = {
  id: 'card-1',
  cardType: 'Health Care Card',
  cardNumber: '123 456 789T',
  holders: ['Linh Nguyễn', '李明'],
  expiry: toLocalCalendarDate(new Date()),
};

function renderWallet(cards: unknown[]) {
  return renderFeature('concession-cards', 'empty', { records: { cards } });
}

test('a card is current on its expiry day', async () => {
  await renderWallet([cardExpiringToday]);

  expect(await screen.findByText('Current')).toBeOnTheScreen();
});

test('a card is expired on the day after its expiry, even offline', async () => {
  const { device } = await renderWallet([cardExpiringToday]);
  await screen.findByText('Current');

  await act(async () => {
    device.network.emit(false);
    device.clock.offsetMs = DAY_MS;
    device.lifecycle.emit('active');
  });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('a malformed card makes the wallet incomplete, not empty', async () => {
  await renderWallet([{ ...cardExpiringToday, expiry: 'soon' }]);

  expect(await screen.findByText('This list is incomplete')).toBeOnTheScreen();
  expect(screen.queryByText('No concession cards')).toBeNull();
});

test('the full-screen view names the card', async () => {
  await renderWallet([cardExpiringToday]);

  await userEvent.press(await screen.findByRole('button', { name: /Health Care Card/ }));

  expect(await screen.findByRole('heading', { name: 'Health Care Card' })).toBeOnTheScreen();
});

test('the transfer sheet shows the balances after the transfer', async () => {
  await renderFeature('payment-card', 'managed');
  await userEvent.press(await screen.findByRole('button', { name: 'Transfer' }));
  await userEvent.type(await screen.findByLabelText('Amount'), '15');

  await userEvent.press(screen.getByRole('button', { name: 'Review transfer' }));

  expect(await screen.findByText('$135.00')).toBeOnTheScreen();
  expect(screen.getByText('$25.00')).toBeOnTheScreen();
});
