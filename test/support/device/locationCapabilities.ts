export function createLocationCapabilities() {
  return {};
}
