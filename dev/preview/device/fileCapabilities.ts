import type { FileCapabilities } from '../../../src/device/file';

export function createFileCapabilities(): FileCapabilities {
  return {};
}
