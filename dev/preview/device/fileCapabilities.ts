import type { FileCapabilities, ShareRequest } from '../../../src/device/file';
import { browserFileSystem, listDescendants, readBlob } from './fileSystem';
import { browserFileTransfers } from './fileTransfers';
import { BrowserPdfView } from './pdfView';

async function saveAsDownload({ path, fileName, mime }: ShareRequest): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await readBlob(path)], { type: mime }));
  link.download = fileName;
  link.click();
}

/** Loads the renderer while the browser is online, so that saved PDFs open offline later. */
async function preloadPdfRenderer(): Promise<void> {
  const paths = await listDescendants('');
  if (paths.some((path) => path.endsWith('.pdf'))) {
    await import('./pdfRenderer');
  }
}

export function createFileCapabilities(): FileCapabilities {
  void preloadPdfRenderer();
  return {
    files: browserFileSystem,
    transfers: browserFileTransfers,
    sharing: { shareFile: saveAsDownload },
    PdfView: BrowserPdfView,
  };
}
