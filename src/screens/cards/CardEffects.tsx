export function CardEffects(): null {
  return null;
}
