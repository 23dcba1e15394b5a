import type { FileCapabilities } from '../file';
import { nativeFileSharing } from './fileSharing';
import { nativeFileSystem } from './fileSystem';
import { nativeFileTransfers } from './fileTransfers';
import { NativePdfView } from './pdfView';

export function createFileCapabilities(): FileCapabilities {
  return {
    files: nativeFileSystem,
    transfers: nativeFileTransfers,
    sharing: nativeFileSharing,
    PdfView: NativePdfView,
  };
}
