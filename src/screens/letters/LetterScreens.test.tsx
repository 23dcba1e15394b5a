import { fireEvent, screen } from '@testing-library/react-native';
import { backend, renderFeature } from '../../../test/support/renderApp';

const SUBJECT = 'Repaying your overpayment';
const UNREAD_ROW_NAME = new RegExp(`^Unread, ${SUBJECT}`);

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('an opened letter is listed as read and as on this phone', async () => {
  await renderFeature('letters');
  await pressButton(UNREAD_ROW_NAME);
  await screen.findByLabelText(`PDF: ${SUBJECT}`);

  await pressButton('Back');

  const name = new RegExp(`^${SUBJECT}, .*On this phone$`);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a letter whose download fails stays unread', async () => {
  const { crn } = await renderFeature('letters');
  await screen.findByText(SUBJECT);
  await backend.setFault(crn, 'down');
  await pressButton(UNREAD_ROW_NAME);
  await screen.findByRole('button', { name: 'Try again' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: UNREAD_ROW_NAME })).toBeOnTheScreen();
});

test('a refused subscription change shows the agency’s reason and leaves the switch on', async () => {
  const { crn } = await renderFeature('letters');
  const subscriptionSwitch = await screen.findByLabelText('Get letters online');
  await backend.setFault(crn, 'reject');

  fireEvent(subscriptionSwitch, 'valueChange', false);

  expect(await screen.findByText(/during a review/)).toBeOnTheScreen();
  expect(subscriptionSwitch).toBeChecked();
});

test('asks for a financial year only for the statements that cover one', async () => {
  await renderFeature('statements');
  await pressButton(/Agency statement/);
  const paymentSummaryOption = await screen.findByRole('radio', { name: /Payment summary/ });
  expect(screen.queryByText('Financial year')).toBeNull();

  fireEvent.press(paymentSummaryOption);

  expect(await screen.findByRole('button', { name: /^Financial year/ })).toBeOnTheScreen();
});
