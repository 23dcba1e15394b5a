import type { Account } from '../session/account';

/** Letters that were read on this phone, by id. `sent` means that the server has the mark. */
export type ReadMarks = Record<string, 'unsent' | 'sent'>;

const STORAGE_KEY = 'letters:readMarks';

export function getReadMarks(account: Account): ReadMarks {
  return account.store.readValue<ReadMarks>(STORAGE_KEY) ?? {};
}

export function setReadMark(account: Account, letterId: string, state: ReadMarks[string]): void {
  account.store.writeValue(STORAGE_KEY, { ...getReadMarks(account), [letterId]: state });
}

export function listUnsentLetterIds(account: Account): string[] {
  const marks = getReadMarks(account);
  return Object.keys(marks).filter((letterId) => marks[letterId] === 'unsent');
}
