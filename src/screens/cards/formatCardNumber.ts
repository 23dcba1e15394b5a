/** Joins the groups with no-break spaces, which keep them in order in right-to-left text. */
export function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/\s+/g, '\u00a0');
}
