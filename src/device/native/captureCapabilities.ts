import type { CaptureCapabilities } from '../capture';

export function createCaptureCapabilities(): CaptureCapabilities {
  return {};
}
