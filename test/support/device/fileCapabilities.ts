export function createFileCapabilities() {
  return {};
}
