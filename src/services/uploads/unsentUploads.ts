import type { Services } from '../createServices';
import type { Account } from '../session/account';
import { openQueueStore } from './queueStorage';

/** Counts the customer's queued uploads that have no reference yet. */
export async function countUnsentUploads(services: Services, account: Account): Promise<number> {
  const store = await openQueueStore(services.device);
  const uploads = store.readValue<{ status: string }[]>(`queue:${account.customerId}`) ?? [];
  return uploads.filter((upload) => upload.status !== 'submitted').length;
}
