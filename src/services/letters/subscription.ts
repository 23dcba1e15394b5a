import type { LetterSubscription } from '@bluewren/contract/letters';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';
import { reloadRecords } from '../records/recordQueries';
import { updateSavedRecord } from '../records/updateSavedRecord';
import type { Account } from '../session/account';

const SUBSCRIPTION_PATH = '/letter-subscription';

export const subscriptionRecord: RecordDefinition<LetterSubscription> =
  defineRecord(SUBSCRIPTION_PATH);

export async function setSubscription(account: Account, subscribed: boolean): Promise<void> {
  try {
    const { body } = await account.api.sendRequest<LetterSubscription>({
      method: 'PUT',
      path: SUBSCRIPTION_PATH,
      body: { subscribed },
    });
    await updateSavedRecord(account, subscriptionRecord, () => body);
  } catch (error) {
    // The agency may have applied a change whose response was lost.
    void reloadRecords(account, [subscriptionRecord]);
    throw error;
  }
}
