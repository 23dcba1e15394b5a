export function MessageEffects(): null {
  return null;
}
