export function createPushCapabilities() {
  return {};
}
