export function createCaptureCapabilities() {
  return {};
}
