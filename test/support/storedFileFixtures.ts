import { randomBytes } from 'node:crypto';
import type { TestCustomer } from './backendClient';
import { createFileClient } from './fileClient';

/** Random bytes behind a PDF header, which is all that the file store inspects. */
export function createPdfBytes(sizeBytes = 2000) {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7\n');
  return bytes;
}

/** Uploads `bytes` and posts them to the customer's vault. */
export async function postVaultFile(
  serverUrl: string,
  { token, api }: TestCustomer,
  { title = 'Lease', bytes = createPdfBytes() }: { title?: string; bytes?: Uint8Array } = {},
) {
  const fileKey = await createFileClient(serverUrl, token).storeFile(bytes);
  return api.post('/vault', { fileKey, title });
}

/** Unread gateway letters named "Letter 1" to "Letter `letterCount`", newest first. */
export function createUnreadLetters(letterCount: number) {
  return Array.from({ length: letterCount }, (_, index) => ({
    id: `letter-${index + 1}`,
    subject: `Letter ${index + 1}`,
    issuedAt: new Date(Date.UTC(2026, 5, 30 - index, 1)).toISOString(),
    read: false,
  }));
}
