import Joi from 'joi';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * MEGABYTE;

export const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
} as const;

export type FileMime = keyof typeof FILE_EXTENSIONS;

export interface StoredFile {
  fileKey: string;
  mime: FileMime;
  sizeBytes: number;
}

/** Accepts any short string, so that a malformed key gets the same 404 as an unknown one. */
export const fileKeySchema: Joi.StringSchema = Joi.string().max(200);
