import type { CaptureCapabilities } from '../../../src/device/capture';
import { canvasCompressor } from './compressor';
import { browserPickers } from './pickers';

export function createCaptureCapabilities(): CaptureCapabilities {
  return { pickers: browserPickers, compressor: canvasCompressor };
}
