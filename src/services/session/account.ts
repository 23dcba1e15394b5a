import { QueryClient } from '@tanstack/react-query';
import type { Clock } from '../../device/core';
import type { Device } from '../../device/device';
import { ApiClient, type TokenHolder } from '../api/ApiClient';
import type { HttpClient } from '../api/HttpClient';
import { JsonStore } from '../storage/JsonStore';

export const ACCOUNT_STORE_ID = 'account';

const RECORD_STALE_TIME_MS = 60_000;

export interface AccountIdentity {
  /** The server's opaque id, which is the same whenever the same CRN registers. */
  customerId: string;
  crn: string;
  agencyTimeZone: string;
}

/** All state of one signed-in customer. Once closed, it can neither send nor save anything. */
export interface Account extends AccountIdentity {
  api: ApiClient;
  /** Encrypted, and deleted at sign-out. */
  store: JsonStore;
  queryClient: QueryClient;
  clock: Clock;
  /** Aborted when the account closes. */
  closeSignal: AbortSignal;
  close(): void;
}

interface AccountOptions {
  device: Device;
  http: HttpClient;
  identity: AccountIdentity;
  cacheKey: string;
  tokenHolder: TokenHolder;
}

export function openAccount({
  device,
  http,
  identity,
  cacheKey,
  tokenHolder,
}: AccountOptions): Account {
  const closeController = new AbortController();
  const store = new JsonStore(device.storage.openStore(ACCOUNT_STORE_ID, cacheKey));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: RECORD_STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return {
    ...identity,
    api: new ApiClient(http, tokenHolder, closeController.signal),
    store,
    queryClient,
    clock: device.clock,
    closeSignal: closeController.signal,
    close() {
      closeController.abort();
      store.close();
      queryClient.clear();
    },
  };
}
