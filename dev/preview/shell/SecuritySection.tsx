export function SecuritySection(): null {
  return null;
}
