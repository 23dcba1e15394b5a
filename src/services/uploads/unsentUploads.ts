import type { Services } from '../createServices';
import type { Account } from '../session/account';
import { getUploadQueue } from './openUploadQueue';

/** Counts the customer's queued uploads, which have no reference yet. */
export async function countUnsentUploads(services: Services, account: Account): Promise<number> {
  const queue = await getUploadQueue(services, account);
  return queue.store.getState().uploads.length;
}
