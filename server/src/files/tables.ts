import type { FileMime } from '@bluewren/contract/files';
import type { Generated } from 'kysely';

export type AttachmentKind = 'letter' | 'vault' | 'upload';

export interface FilesTables {
  files: {
    key: string;
    customer_id: string;
    mime: FileMime;
    size_bytes: number;
    /** Null while nothing refers to the file, which makes it subject to the clean-up job. */
    attached_to: AttachmentKind | null;
    created_at: Date;
  };
  file_chunks: { file_key: string; chunk_index: number; ciphertext: Buffer };
  letter_reads: { customer_id: string; letter_id: string };
  vault_items: {
    id: Generated<string>;
    customer_id: string;
    file_key: string;
    /** The letter of which the file is a copy. */
    letter_id: string | null;
    title: string;
    created_at: Date;
  };
}
