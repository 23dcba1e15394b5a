import type { PushMessage } from '@bluewren/contract/push';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PendingLinkState {
  /**
   * A `bluewren://` URL, or the message of a tapped notification. The navigator opens it once the
   * app is unlocked.
   */
  link: string | PushMessage | null;
}

export function createPendingLinkStore(): StoreApi<PendingLinkState> {
  return createStore<PendingLinkState>(() => ({ link: null }));
}
