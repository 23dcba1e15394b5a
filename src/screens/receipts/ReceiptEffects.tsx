export function ReceiptEffects(): null {
  return null;
}
