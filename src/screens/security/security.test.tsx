import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { enterPin } from '../../../test/support/keypad';
import { renderApp, renderFeature } from '../../../test/support/renderApp';

afterEach(() => jest.restoreAllMocks());

const findHeading = (name: string) => screen.findByRole('heading', { name });
const getBiometricSwitch = () => screen.getByLabelText('Fingerprint or face unlock');

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function openSecurity() {
  const app = await renderFeature('settings', 'empty');
  await pressButton(/Security/);
  await findHeading('Security');
  return app;
}

async function openPinConfirmation() {
  const app = await openSecurity();
  fireEvent(getBiometricSwitch(), 'valueChange', true);
  await pressButton('Turn on');
  await findHeading('Confirm with your PIN');
  return app;
}

test('hides the account from screen readers while locked', async () => {
  await openSecurity();

  await pressButton('Lock now');

  expect(screen.getByRole('heading')).toHaveTextContent('Enter your PIN');
});

test('dismisses the keyboard on lock', async () => {
  const { services } = await renderFeature('settings', 'empty');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

  act(() => services.session.lockApp());

  expect(dismissSpy).toHaveBeenCalled();
});

test('leaves the app, not the hidden screen, on Android’s back button while locked', async () => {
  await openSecurity();
  jest.replaceProperty(Platform, 'OS', 'android');
  const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener');
  const exitSpy = jest.spyOn(BackHandler, 'exitApp');
  await pressButton('Lock now');

  const handleBackPress = subscribeSpy.mock.lastCall?.[1] as () => boolean;

  expect(handleBackPress()).toBe(true);
  expect(exitSpy).toHaveBeenCalled();
});

test('locks when the interface unmounts while the process lives on', async () => {
  const { services } = await renderFeature('settings', 'empty');

  screen.unmount();

  expect(services.session.store.getState().status).toBe('locked');
});

test('declines a PIN confirmation that is cancelled', async () => {
  await openPinConfirmation();

  await pressButton('Cancel');

  expect(getBiometricSwitch()).toHaveProp('value', false);
});

test('declines a PIN confirmation when the app locks', async () => {
  const { services } = await openPinConfirmation();

  await act(async () => services.session.lockApp());
  await enterPin();

  await findHeading('Security');
  expect(getBiometricSwitch()).toHaveProp('value', false);
});

test('asks for the current PIN again when a lock interrupts Change PIN', async () => {
  const { services } = await openSecurity();
  await pressButton(/Change PIN/);
  await enterPin();
  await findHeading('Create a new PIN');

  act(() => services.session.lockApp());
  await enterPin();

  expect(await screen.findByText('First, enter your current PIN.')).toBeOnTheScreen();
});

test('lists this phone under Signed-in phones', async () => {
  await openSecurity();

  await pressButton(/Signed-in phones/);

  expect(await findHeading('Test phone')).toBeOnTheScreen();
});

test('offers set-up when the keychain is unreadable', async () => {
  const { services, device } = await renderFeature('settings', 'empty');
  screen.unmount();
  services.stop();
  jest.spyOn(device.keychain, 'readSecret').mockRejectedValue(new Error('Keychain fault'));
  await renderApp(device);

  await pressButton('Set up again');

  expect(await findHeading('Confirm who you are')).toBeOnTheScreen();
});
