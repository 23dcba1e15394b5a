import type { FileCapabilities } from '../file';

export function createFileCapabilities(): FileCapabilities {
  return {};
}
