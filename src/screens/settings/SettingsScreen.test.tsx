import { screen, userEvent } from '@testing-library/react-native';
import { renderFeature } from '../../../test/support/renderApp';

test('shows the app version', async () => {
  await renderFeature('settings');

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
});

test('changes the language', async () => {
  await renderFeature('home');
  await userEvent.press(await screen.findByRole('tab', { name: 'Menu' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Language/ }));

  await userEvent.press(await screen.findByRole('radio', { name: '简体中文' }));

  expect(await screen.findByRole('heading', { name: '语言' })).toBeOnTheScreen();
});
