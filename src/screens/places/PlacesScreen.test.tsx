import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressWhenEnabled } from '../../../test/support/formSteps';
import { renderFeature } from '../../../test/support/renderApp';

async function searchText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Suburb or postcode'), text);
  await pressWhenEnabled('Search');
}

test('shows the reason for location without asking for the permission', async () => {
  const { device } = await renderFeature('service-centres', 'empty');

  await screen.findByText(/We use your rough area/);

  expect(device.location.permissionRequestCount).toBe(0);
});

test('sends the position rounded to two decimal places', async () => {
  const { account } = await renderFeature('service-centres', 'empty');
  const sendRequest = jest.spyOn(account.api, 'sendRequest');

  await pressWhenEnabled(/Use my location/);
  await screen.findByText('Parramatta Service Centre');

  expect(sendRequest).toHaveBeenCalledWith({
    path: '/places',
    query: { kind: 'serviceCentre', lat: -33.82, lng: 151 },
  });
});

test('offers the phone’s settings when location is denied', async () => {
  const { device } = await renderFeature('service-centres', 'empty');
  device.location.permission = 'denied';

  await pressWhenEnabled(/Use my location/);
  await pressWhenEnabled('Open phone settings');

  expect(device.links.openedUrls).toEqual(['app-settings:']);
});

test('explains that the phone has no position', async () => {
  const { device } = await renderFeature('merchants', 'empty');
  device.location.position = null;

  await pressWhenEnabled(/Use my location/);

  expect(await screen.findByText('We could not find your location')).toBeOnTheScreen();
});

test('keeps a typed search when a slow position arrives after it', async () => {
  const { device } = await renderFeature('service-centres', 'empty');
  let resolvePosition = () => {};
  device.location.getPosition = () =>
    new Promise((resolve) => {
      resolvePosition = () => resolve({ lat: -33.82, lng: 151 });
    });
  await pressWhenEnabled(/Use my location/);
  await searchText('Broome');
  await screen.findByText('Near Broome WA 6725');

  await act(async () => resolvePosition());

  expect(screen.getByText('Near Broome WA 6725')).toBeOnTheScreen();
});

test('opens a place from its pin', async () => {
  await renderFeature('service-centres', 'empty');
  await searchText('Braddon');

  fireEvent.press(await screen.findByTestId('marker-centre-0'));

  expect(await screen.findByRole('heading', { name: 'Braddon Service Centre' })).toBeOnTheScreen();
});

test('shows the list alone in a build without a map', async () => {
  const { device } = await renderFeature('service-centres', 'empty');
  device.MapView = null;

  await searchText('2000');
  await screen.findByText('Darlinghurst Service Centre');

  expect(screen.queryByLabelText(/^Map of/)).toBeNull();
});

test.each([
  ['', 'Enter a suburb or postcode.'],
  ['20', 'A postcode has 4 digits, like 2000.'],
  ['Atlantis', 'We could not find “Atlantis”'],
])('explains why %j has no results', async (text, expectedMessage) => {
  await renderFeature('service-centres', 'empty');

  await searchText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
