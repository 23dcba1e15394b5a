import sharp from 'sharp';
import type { CameraFailure, CompressionOptions, PickedFile } from '../../../src/device/capture';

export interface TestSelection {
  bytes: Uint8Array;
  name?: string;
}

export function createCaptureCapabilities() {
  const temporaryFiles = new Map<string, Uint8Array>();
  let nextSelection: TestSelection[] = [];

  async function pickFiles(): Promise<PickedFile[]> {
    return nextSelection.splice(0).map(({ bytes, name = null }) => {
      const uri = `file:///cache/${temporaryFiles.size}`;
      temporaryFiles.set(uri, bytes);
      return { uri, name, sizeBytes: bytes.length };
    });
  }

  function readTemporaryFile(uri: string) {
    const bytes = temporaryFiles.get(uri);
    if (!bytes) {
      throw new Error(`No temporary file at ${uri}`);
    }
    return bytes;
  }

  const pickers = {
    temporaryFiles,
    cameraFailure: null as CameraFailure | null,
    /** Sets the files that the next picker returns. */
    setSelection(...files: TestSelection[]) {
      nextSelection = files;
    },
    takePhoto: async (): Promise<PickedFile[] | CameraFailure> =>
      pickers.cameraFailure ?? pickFiles(),
    pickPhotos: pickFiles,
    pickPdf: pickFiles,
    readPickedPdf: async ({ uri }: PickedFile) => readTemporaryFile(uri),
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };

  const compressor = {
    // Like the native library, this rotates the pixels and keeps the EXIF data and orientation tag.
    async compressPhoto(uri: string, { maxDimension, quality }: CompressionOptions) {
      const source = sharp(Buffer.from(readTemporaryFile(uri)));
      const { orientation } = await source.metadata();
      const jpeg = await source
        .autoOrient()
        .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
        .withMetadata({ orientation })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer();
      return new Uint8Array(jpeg) as Uint8Array;
    },
  };

  return { pickers, compressor };
}
