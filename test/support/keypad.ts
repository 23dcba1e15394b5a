import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_PIN } from './testPin';

/** Presses the keypad's keys for `digits`, with no render in between. */
export async function enterPin(digits = TEST_PIN) {
  const keys = [...digits].map((name) => screen.getByRole('button', { name }));
  await act(async () => keys.forEach((key) => fireEvent.press(key)));
}
