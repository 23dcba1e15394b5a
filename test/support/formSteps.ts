import { screen, userEvent, waitFor } from '@testing-library/react-native';

type RenderedElement = ReturnType<typeof screen.getByRole>;

function expectTouchable(element: RenderedElement | null) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'string') {
      expect(ancestor).not.toHaveStyle({ pointerEvents: 'none' });
    }
  }
}

/** Presses the button `name` as soon as it is enabled and its `DoubleTapGuard` has expired. */
export async function pressWhenEnabled(name: string | RegExp) {
  await waitFor(() => expectTouchable(screen.getByRole('button', { name, disabled: false })));
  await userEvent.press(screen.getByRole('button', { name }));
}
