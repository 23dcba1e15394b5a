import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterPin } from '../../../test/support/keypad';
import { backend, renderApp } from '../../../test/support/renderApp';

async function openRegistration() {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Set up' }));
  return {
    ...app,
    crnField: await screen.findByLabelText('Customer reference number'),
    passwordField: screen.getByLabelText('Online services password'),
  };
}

async function openCreatePin() {
  const { crn, password } = await backend.createFamily('empty');
  const { device, crnField, passwordField } = await openRegistration();
  fireEvent.changeText(crnField, crn);
  fireEvent.changeText(passwordField, password);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByRole('heading', { name: 'Create a PIN' });
  return device;
}

test('marks both fields for password managers', async () => {
  const { crnField, passwordField } = await openRegistration();

  expect(crnField).toHaveProp('autoComplete', 'username');
  expect(passwordField).toHaveProp('autoComplete', 'current-password');
});

test('masks the password until it is shown', async () => {
  const { passwordField } = await openRegistration();
  expect(passwordField).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(passwordField).toHaveProp('secureTextEntry', false);
});

test('drops no digit when both entries arrive before a render', async () => {
  await openCreatePin();

  await enterPin('25802580');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('enters a digit that is touched while another key is held', async () => {
  await openCreatePin();
  const { onTouchStart, onTouchEnd } = screen.getByRole('button', { name: '5' }).props;

  act(() => {
    onTouchStart({ nativeEvent: { touches: [{}, {}] } });
    onTouchEnd();
  });

  expect(screen.getByLabelText('1 of 4 digits entered')).toBeOnTheScreen();
});

test('deletes the last digit', async () => {
  await openCreatePin();
  await enterPin('258');

  fireEvent.press(screen.getByRole('button', { name: 'Delete last digit' }));

  expect(screen.getByLabelText('2 of 4 digits entered')).toBeOnTheScreen();
});

test('plays haptic feedback for each key and for a refused PIN', async () => {
  const device = await openCreatePin();

  await enterPin('1111');

  expect(device.haptics.playedFeedback).toEqual([...Array(4).fill('keyPress'), 'error']);
});
