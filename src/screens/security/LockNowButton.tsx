export function LockNowButton(): null {
  return null;
}
