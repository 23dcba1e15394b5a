import { getDocument, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import PdfWorkerThread from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?worker';

// About twice a phone's width: Chromium shrinks a larger canvas with visible aliasing.
const CANVAS_WIDTH = 780 * Math.min(window.devicePixelRatio, 2);

const verbosity = VerbosityLevel.ERRORS;
const worker = PDFWorker.create({ port: new PdfWorkerThread(), verbosity });

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const scale = CANVAS_WIDTH / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
  await page.render({ canvas, viewport }).promise;
  // A canvas's fallback content is what screen readers read.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  return canvas;
}

/** Yields a canvas for each page of the PDF at `uri`. */
export async function* renderPages(
  uri: string,
): AsyncGenerator<{ canvas: HTMLCanvasElement; pageCount: number }> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data, worker, verbosity }).promise;
  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      yield { canvas: await renderPage(await pdf.getPage(pageNumber)), pageCount: pdf.numPages };
    }
  } finally {
    await pdf.destroy();
  }
}
