import type { CaptureCapabilities } from '../../../src/device/capture';

export function createCaptureCapabilities(): CaptureCapabilities {
  return {};
}
