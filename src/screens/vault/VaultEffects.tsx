export function VaultEffects(): null {
  return null;
}
