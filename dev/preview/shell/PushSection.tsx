export function PushSection(): null {
  return null;
}
