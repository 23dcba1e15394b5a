import { screen, userEvent } from '@testing-library/react-native';
import { renderFeature } from '../../../test/support/renderApp';

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  ['Update home address', 'Postcode', '0870'],
  ['Update housing and rent', 'Rent or board each fortnight', '560'],
  ['Update phone and email', 'Mobile number', '0491570157'],
  ['Update bank account', 'Account name', 'Linh Nguyễn'],
])('"%s" opens with the current %s', async (buttonName, fieldLabel, expectedValue) => {
  await renderFeature('my-details', 'managed');

  await pressButton(buttonName);

  expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue(expectedValue);
});

test('a home owner is not asked for rent', async () => {
  await renderFeature('my-details', 'long', { payments: [] });

  await pressButton('Update housing and rent');

  expect(await screen.findByText('Type of accommodation')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Rent or board each fortnight')).toBeNull();
});

test('an empty address form names each missing field', async () => {
  await renderFeature('my-details', 'empty');
  await pressButton('Update home address');

  await pressButton('Review change');

  expect(await screen.findByText('Enter your street address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your suburb, town or community.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a state or territory.')).toBeOnTheScreen();
  expect(screen.getByText('The postcode must be 4 digits.')).toBeOnTheScreen();
});
