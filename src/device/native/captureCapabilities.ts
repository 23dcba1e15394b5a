import type { CaptureCapabilities } from '../capture';
import { nativeCompressor } from './compressor';
import { pickPdf, readPickedPdf } from './documentPicker';
import { pickPhotos, takePhoto } from './imagePicker';
import { deleteTemporaryFiles } from './pickerTemporaryFiles';

export function createCaptureCapabilities(): CaptureCapabilities {
  return {
    pickers: { takePhoto, pickPhotos, pickPdf, readPickedPdf, deleteTemporaryFiles },
    compressor: nativeCompressor,
  };
}
