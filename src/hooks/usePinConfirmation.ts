import { createContext, use, type Context } from 'react';

/** `purpose` is a translated sentence that says what the PIN will approve. */
export type ConfirmPin = (purpose: string) => Promise<boolean>;

export const PinConfirmationContext: Context<ConfirmPin | null> = createContext<ConfirmPin | null>(
  null,
);

/**
 * Returns a function that asks for the PIN above the current screen. It resolves with `true` for
 * the correct PIN, and with `false` if the customer cancels or the app locks or signs out.
 */
export function usePinConfirmation(): ConfirmPin {
  const confirmPin = use(PinConfirmationContext);
  if (!confirmPin) {
    throw new Error('usePinConfirmation requires a PinConfirmationProvider.');
  }
  return confirmPin;
}
