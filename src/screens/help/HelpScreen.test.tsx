import { fireEvent, screen } from '@testing-library/react-native';
import { pressWhenEnabled } from '../../../test/support/formSteps';
import { renderApp, renderFeature } from '../../../test/support/renderApp';

test('opens the linked answer from Registration, with the gateway’s address', async () => {
  const { device } = await renderApp();
  await pressWhenEnabled('Set up');
  await pressWhenEnabled(/Not registered online yet/);

  await pressWhenEnabled('Register online');

  expect(device.links.openedUrls).toEqual(['https://agency.example.com/register']);
});

test('offers no signed-in screen before set-up', async () => {
  await renderApp();
  await pressWhenEnabled('Help');
  await screen.findByText('Families line');

  await pressWhenEnabled('Did my form go through?');

  expect(screen.getByText(/a form is never counted twice/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go to Receipts' })).toBeNull();
});

test('opens the screen that an answer refers to', async () => {
  await renderFeature('help', 'empty');
  await pressWhenEnabled('I’m not getting notifications');

  await pressWhenEnabled('Go to Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('filters the questions by category', async () => {
  await renderFeature('help', 'empty');
  await screen.findByText('Families line');

  fireEvent.press(screen.getByRole('radio', { name: 'Staying safe' }));

  expect(screen.getByText('Other people use my phone')).toBeOnTheScreen();
  expect(screen.queryByText('I forgot my PIN')).toBeNull();
});

test('dials a phone line', async () => {
  const { device } = await renderFeature('help', 'empty');

  await pressWhenEnabled(/^Call Families line/);

  expect(device.links.openedUrls).toEqual(['tel:1800160401']);
});

test('copies the number on a device that has no dialler', async () => {
  const { device } = await renderFeature('help', 'empty');
  device.links.openUrl = () => Promise.reject(new Error('No application handles tel: URLs.'));

  await pressWhenEnabled(/^Call Families line/);
  await screen.findByText(/so we copied it for you/);

  expect(device.system.copiedTexts).toEqual(['1800 160 401']);
});

test('runs the connection check when it opens', async () => {
  await renderFeature('help', 'empty');

  await pressWhenEnabled(/Check my connection/);

  expect(await screen.findAllByText('Working')).toHaveLength(3);
});
