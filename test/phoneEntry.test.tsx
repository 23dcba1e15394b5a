import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';

// The entry point and every adapter are real. These libraries need native code, which Jest lacks;
// each uses its own published mock where it has one. MMKV mocks itself under Jest.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ERROR_CODE: {},
  getGenericPassword: jest.fn(async () => false),
}));
jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-share', () => ({}));

test('index.js registers an app that finds an empty keychain and shows Welcome', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [appName, getRootComponent] = registerComponent.mock.calls[0];
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Set up' })).toBeOnTheScreen();
  expect(appName).toBe('Bluewren');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'au.bluewren.app.credential' });
});
