import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PendingLinkState {
  /** A `bluewren://` URL or its path. The navigator opens it once the app is unlocked. */
  link: string | null;
}

export function createPendingLinkStore(): StoreApi<PendingLinkState> {
  return createStore<PendingLinkState>(() => ({ link: null }));
}
