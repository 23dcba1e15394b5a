import { MEGABYTE } from './files';
import type { MessageKey, MessageParams } from './validation/messages';

export const MAX_PAGE_COUNT = 10;
export const MAX_PAGE_MEGABYTES = 2;
export const MAX_PAGE_BYTES: number = MAX_PAGE_MEGABYTES * MEGABYTE;

/** A document that cannot be captured or sent. Retrying with the same document cannot succeed. */
export class DocumentError extends Error {
  constructor(
    readonly key: MessageKey,
    readonly params: MessageParams = {},
  ) {
    super(`Document refused: key=${key}`);
  }
}

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}

export function isPdf(bytes: Uint8Array): boolean {
  return hasSignature(bytes, '%PDF');
}

export function isJpeg(bytes: Uint8Array): boolean {
  return hasSignature(bytes, '\xff\xd8\xff');
}
