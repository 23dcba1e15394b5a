import type { Letter } from '@bluewren/contract/letters';
import type { RemoteFile } from '../files/paths';
import { InboxRecord } from '../records/InboxRecord';

export const lettersRecord: InboxRecord<Letter> = new InboxRecord('/letters', 'unreadLetterCount');

export function getLetterFile({ fileKey }: Letter): RemoteFile {
  return { fileKey, mime: 'application/pdf' };
}
