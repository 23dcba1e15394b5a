import { fireEvent, screen } from '@testing-library/react-native';
import { renderFeature } from '../../../test/support/renderApp';

test('opens an article with its headings and list items', async () => {
  await renderFeature('news', 'empty');

  fireEvent.press(await screen.findByText('How to spot a scam text'));

  expect(await screen.findByRole('heading', { name: 'Signs of a scam' })).toBeOnTheScreen();
  expect(screen.getByText('It asks you to open a link or scan a code.')).toBeOnTheScreen();
});
