import Joi from 'joi';
import type { Timestamp } from './dates';
import { fileKeySchema, MEGABYTE, type StoredFile } from './files';
import { createTextSchema } from './text';

export const MAX_VAULT_MEGABYTES = 500;
export const MAX_VAULT_BYTES: number = MAX_VAULT_MEGABYTES * MEGABYTE;

// Any file name fits, so a picked file's name is always a valid title.
const MAX_TITLE_LENGTH = 255;

export interface VaultItem extends StoredFile {
  id: string;
  title: string;
  createdAt: Timestamp;
  /** The letter of which the item is a copy. */
  letterId: string | null;
}

export interface VaultList {
  /** Newest first. */
  items: VaultItem[];
}

export type NewVaultItem = { fileKey: string; title: string } | { letterId: string };

const titleSchema = createTextSchema(MAX_TITLE_LENGTH)
  .replace(/[\t\r\n]+/g, ' ')
  .messages({ 'string.empty': 'vault.titleRequired', 'any.required': 'vault.titleRequired' });

export const vaultTitleSchema: Joi.ObjectSchema<{ title: string }> = Joi.object({
  title: titleSchema.required(),
}).required();

export const newVaultItemSchema: Joi.ObjectSchema<NewVaultItem> = Joi.object({
  fileKey: fileKeySchema,
  title: titleSchema.when('fileKey', { is: Joi.exist(), then: Joi.required() }),
  letterId: Joi.string().max(200),
})
  .xor('fileKey', 'letterId')
  .required();

export function sumItemBytes(items: VaultItem[]): number {
  return items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);
}
