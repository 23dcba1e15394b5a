export function PaymentEffects(): null {
  return null;
}
