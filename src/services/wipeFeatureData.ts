import type { Services } from './createServices';
import { wipeLocalFiles } from './files/wipeLocalFiles';
import { wipeNotifications } from './push/wipeNotifications';
import type { SignOutReason } from './session/Session';
import { wipeUploads } from './uploads/wipeUploads';

type WipeStep = (services: Services, reason: SignOutReason) => Promise<void>;

const wipeSteps: WipeStep[] = [wipeLocalFiles, wipeUploads, wipeNotifications];

/** Deletes the customer data that lives outside the account's store. No failed step skips another. */
export async function wipeFeatureData(services: Services, reason: SignOutReason): Promise<void> {
  services.pendingLink.setState({ link: null });
  await Promise.all(wipeSteps.map((wipe) => wipe(services, reason)));
}
