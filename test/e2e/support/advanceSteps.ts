import type { PhoneDriver } from './PhoneDriver';

export const AMOUNT_LABEL = 'How much do you need?';

/** Goes from Home to the review of an advance claim. */
export async function reviewAdvance(phone: PhoneDriver, typedAmount: string) {
  await phone.pressButton('Advance');
  await phone.getField(AMOUNT_LABEL).fill(typedAmount);
  await phone.pressButton('Review claim');
}

export async function sendAdvance(phone: PhoneDriver, typedAmount: string) {
  await reviewAdvance(phone, typedAmount);
  await phone.pressButton('Send claim');
}
