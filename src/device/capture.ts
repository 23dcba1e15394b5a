export interface PickedFile {
  uri: string;
  /** The display name, with its extension. */
  name: string | null;
  /** `null` when the provider does not report a size. */
  sizeBytes: number | null;
}

export type CameraFailure = 'denied' | 'unavailable';

/** Each picker resolves with no files when it is dismissed. */
export interface Pickers {
  /** The photo is written to a temporary file, never to the gallery. */
  takePhoto(): Promise<PickedFile[] | CameraFailure>;
  pickPhotos(selectionLimit: number): Promise<PickedFile[]>;
  pickPdf(): Promise<PickedFile[]>;
  readPickedPdf(file: PickedFile): Promise<Uint8Array>;
  /** Deletes every temporary copy that the pickers and the compressor have made. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface CompressionOptions {
  /** Upper bound of the longer edge, in pixels. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoCompressor {
  /** Encodes the photo as a JPEG with upright pixels. The output may keep the source's metadata. */
  compressPhoto(uri: string, options: CompressionOptions): Promise<Uint8Array>;
}

export interface CaptureCapabilities {
  pickers: Pickers;
  compressor: PhotoCompressor;
}
