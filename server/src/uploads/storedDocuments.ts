import { hash } from 'node:crypto';
import { inspectDocument } from '@bluewren/contract/documentInspection';
import { DocumentError, isPdf } from '@bluewren/contract/documentPages';
import {
  sumPageCounts,
  type DocumentReference,
  type SentDocument,
} from '@bluewren/contract/documents';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { Database } from '../database/connection';
import { getOwnedFile, readFileBytes } from '../files/fileStore';
import { createRuleError } from '../submissions/rules';
import { inspectInChildProcess } from './inspectionProcess';

/** A document that the gateway already holds, as a submission refers to it. */
export interface GatewayDocument {
  id: string;
  title: string | null;
  sha256: string;
}

/** Bounds memory: a parsed PDF takes several times its file size. */
const limitInspection = pLimit(2);

/** Applies the page rules. Throws a 422 for a violation, and a 404 for a file that is not owned. */
export async function inspectStoredDocuments(
  context: ServerContext,
  customer: Customer,
  references: DocumentReference[],
): Promise<SentDocument[]> {
  const documents: SentDocument[] = [];
  for (const { fileKey, title } of references) {
    const file = await getOwnedFile(context.database, customer.id, fileKey);
    const pageCount = await limitInspection(async () => {
      const bytes = await readFileBytes(context, file);
      const precedingPageCount = sumPageCounts(documents);
      return isPdf(bytes)
        ? inspectInChildProcess(context.inspectorArguments, { bytes, precedingPageCount })
        : inspectDocument(bytes, precedingPageCount);
    }).catch((error: unknown) => {
      throw error instanceof DocumentError ? createRuleError(error.key, error.params) : error;
    });
    documents.push({ fileKey: file.fileKey, title, mime: file.mime, pageCount });
  }
  return documents;
}

/** Sends the files to the gateway one at a time. Sending a file again replaces it. */
export async function transferDocuments(
  context: ServerContext,
  customer: Customer,
  references: DocumentReference[],
): Promise<GatewayDocument[]> {
  const documents: GatewayDocument[] = [];
  for (const { fileKey, title } of references) {
    const file = await getOwnedFile(context.database, customer.id, fileKey);
    const bytes = await readFileBytes(context, file);
    await context.gateway.requestBytes({
      method: 'PUT',
      crn: customer.crn,
      path: `/documents/${file.fileKey}`,
      headers: { 'content-type': file.mime },
      body: bytes,
    });
    documents.push({ id: file.fileKey, title, sha256: hash('sha256', bytes) });
  }
  return documents;
}

/**
 * Exempts the files of an accepted submission from the clean-up job. Unlike `attachFile`, it
 * ignores a file that was deleted meanwhile, which must not prevent the reference from being saved.
 */
export async function retainDocuments(
  transaction: Database,
  documents: SentDocument[],
): Promise<void> {
  for (const { fileKey } of documents) {
    await transaction
      .updateTable('files')
      .set({ attached_to: 'upload' })
      .where('key', '=', fileKey)
      .where('attached_to', 'is', null)
      .execute();
  }
}
