import type { Letter } from '@bluewren/contract/letters';
import { hasErrorKind } from '../api/ApiError';
import { homeRecord } from '../records/homeRecord';
import { getRecordQueryKey, reloadRecords } from '../records/recordQueries';
import { updateSavedRecord } from '../records/updateSavedRecord';
import type { Account } from '../session/account';
import { lettersRecord } from './lettersRecord';
import { getReadMarks, listUnsentLetterIds, setReadMark } from './readMarkStore';

/** Sends the unsent read marks. One that fails stays unsent, for the next call. */
export async function sendReadMarks(account: Account): Promise<void> {
  const letterIds = listUnsentLetterIds(account);
  for (const letterId of letterIds) {
    try {
      await account.api.sendRequest({ method: 'POST', path: `/letters/${letterId}/read` });
    } catch (error) {
      if (!hasErrorKind(error, 'notFound')) {
        return;
      }
    }
    setReadMark(account, letterId, 'sent');
  }
  if (letterIds.length > 0) {
    await reloadRecords(account, [homeRecord]);
  }
}

/** Marks `letter` as read on the phone at once, and on the server when it can be reached. */
export async function markLetterRead(account: Account, letter: Letter): Promise<void> {
  if (letter.read || letter.id in getReadMarks(account)) {
    return;
  }
  setReadMark(account, letter.id, 'unsent');
  const queryKey = getRecordQueryKey(lettersRecord);
  // Keeping the update time leaves a stale list due for revalidation.
  const updatedAt = account.queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  account.queryClient.setQueryData(queryKey, lettersRecord.readSaved(account), { updatedAt });
  await updateSavedRecord(account, homeRecord, (home) => ({
    ...home,
    unreadLetterCount: home.unreadLetterCount ? home.unreadLetterCount - 1 : home.unreadLetterCount,
  }));
  await sendReadMarks(account);
}
