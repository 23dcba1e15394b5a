import { createElement } from 'react';
import type { FileCapabilities, PdfViewProps, ShareRequest } from '../../../src/device/file';
import { createFetchTransfers } from './fetchTransfers';
import { createMemoryFileSystem } from './memoryFileSystem';

export function createFileCapabilities() {
  const files = createMemoryFileSystem();
  const sharedFiles: { fileName: string; mime: string; bytes: Buffer }[] = [];
  const sharing = {
    sharedFiles,
    async shareFile({ path, fileName, mime }: ShareRequest) {
      sharedFiles.push({ fileName, mime, bytes: Buffer.from(await files.readBytes(path)) });
    },
  };
  return {
    files,
    transfers: createFetchTransfers(files),
    sharing,
    // Tests find it with `getByLabelText('PDF: <label>')` and fire `pageChange` or `error` on it.
    PdfView: (props: PdfViewProps) =>
      createElement('View', { ...props, accessibilityLabel: `PDF: ${props.label}` }),
  } satisfies FileCapabilities;
}
