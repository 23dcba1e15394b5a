import type { Letter } from '@bluewren/contract/letters';
import type { RecordList } from '@bluewren/contract/records';
import type { RemoteFile } from '../files/paths';
import { defineRecord, type RecordDefinition, type SavedRecord } from '../records/recordDefinition';
import type { Account } from '../session/account';
import { getReadMarks } from './readMarkStore';

type SavedLetters = SavedRecord<RecordList<Letter>>;

const serverRecord = defineRecord<RecordList<Letter>>('/letters');

function applyReadMarks(account: Account, saved: SavedLetters): SavedLetters {
  const marks = getReadMarks(account);
  const items = saved.data.items.map((item) => (item.id in marks ? { ...item, read: true } : item));
  return { ...saved, data: { ...saved.data, items } };
}

/** The server's letters, with those that were read on this phone marked as read. */
export const lettersRecord: RecordDefinition<RecordList<Letter>> = {
  key: serverRecord.key,
  readSaved(account) {
    const saved = serverRecord.readSaved(account);
    return saved && applyReadMarks(account, saved);
  },
  fetchLatest: async (account, options) =>
    applyReadMarks(account, await serverRecord.fetchLatest(account, options)),
};

export function getLetterFile({ fileKey }: Letter): RemoteFile {
  return { fileKey, mime: 'application/pdf' };
}
