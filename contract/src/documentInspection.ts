import { PDFDocument, PDFPageLeaf } from '@cantoo/pdf-lib';
import {
  DocumentError,
  isPdf,
  MAX_PAGE_BYTES,
  MAX_PAGE_COUNT,
  MAX_PAGE_MEGABYTES,
} from './documentPages';

const PASSWORD_ERROR_MESSAGE = 'NEEDS PASSWORD';
// Bounds the traversal of a malformed page tree that repeats its nodes.
const MAX_PAGE_TREE_NODE_COUNT = 100_000;

function countPageLeaves(document: PDFDocument): number {
  let nodeCount = 0;
  let leafCount = 0;
  document.catalog.Pages().traverse((node) => {
    nodeCount += 1;
    leafCount += node instanceof PDFPageLeaf ? 1 : 0;
    if (nodeCount > MAX_PAGE_TREE_NODE_COUNT) {
      throw new RangeError(`The page tree has more than ${MAX_PAGE_TREE_NODE_COUNT} nodes.`);
    }
  });
  if (leafCount === 0) {
    throw new RangeError('The page tree has no pages.');
  }
  return leafCount;
}

async function countPdfPages(bytes: Uint8Array): Promise<number> {
  try {
    // A PDF that is only protected against editing is encrypted with the empty user password.
    return countPageLeaves(await PDFDocument.load(bytes, { password: '', updateMetadata: false }));
  } catch (error) {
    const needsPassword = (error as Error).message === PASSWORD_ERROR_MESSAGE;
    throw new DocumentError(needsPassword ? 'pages.pdfPassword' : 'pages.pdfDamaged');
  }
}

/**
 * Applies the page, size and password rules to a photo or PDF that follows `precedingPageCount`
 * pages in one submission. Returns its page count, or throws a `DocumentError`.
 */
export async function inspectDocument(
  bytes: Uint8Array,
  precedingPageCount: number,
): Promise<number> {
  const pageCount = isPdf(bytes) ? await countPdfPages(bytes) : 1;
  if (precedingPageCount + pageCount > MAX_PAGE_COUNT) {
    throw new DocumentError('pages.tooMany', {
      pageCount: precedingPageCount + pageCount,
      limit: MAX_PAGE_COUNT,
    });
  }
  if (bytes.length > pageCount * MAX_PAGE_BYTES) {
    const key = isPdf(bytes) ? 'pages.pdfPagesTooLarge' : 'pages.photoTooLarge';
    throw new DocumentError(key, { limit: MAX_PAGE_MEGABYTES });
  }
  return pageCount;
}
