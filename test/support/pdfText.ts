import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of the PDF's first page, with each run of white space as one space. */
export async function extractFirstPageText(bytes: Uint8Array) {
  const data = new Uint8Array(bytes);
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  await pdf.destroy();
  const lines = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
  return lines.join('').replace(/\s+/g, ' ');
}
