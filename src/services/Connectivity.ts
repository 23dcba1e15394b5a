import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkMonitor, Unsubscribe } from '../device/core';
import { hasErrorKind } from './api/ApiError';
import { HttpClient, type TrafficObserver } from './api/HttpClient';

const FIRST_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 30_000;

/** Tracks whether the server is reachable. Any response overrides the system's report. */
export class Connectivity implements TrafficObserver {
  readonly store: StoreApi<{ isOnline: boolean }> = createStore<{ isOnline: boolean }>(() => ({
    isOnline: true,
  }));

  private readonly probeClient: HttpClient;
  private readonly stopController = new AbortController();
  private readonly unsubscribe: Unsubscribe;
  private probeTimer?: ReturnType<typeof setTimeout>;
  private probeDelayMs = FIRST_PROBE_DELAY_MS;
  private latestProbeId = 0;

  constructor(network: NetworkMonitor, apiUrl: string) {
    this.probeClient = new HttpClient(apiUrl);
    this.unsubscribe = network.subscribe((isConnected) => {
      if (isConnected === false) {
        this.store.setState({ isOnline: false });
      }
      if (!this.isOnline()) {
        this.probeDelayMs = FIRST_PROBE_DELAY_MS;
        void this.probeServer();
      }
    });
  }

  isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  reportResponse(): void {
    this.cancelProbe();
    this.probeDelayMs = FIRST_PROBE_DELAY_MS;
    if (!this.isOnline()) {
      this.store.setState({ isOnline: true });
    }
  }

  reportNetworkError(): void {
    if (this.isOnline()) {
      void this.probeServer();
    }
  }

  stop(): void {
    this.unsubscribe();
    this.cancelProbe();
    this.stopController.abort();
  }

  /** Requests /health and updates the state. While offline, it repeats with exponential backoff. */
  async probeServer(): Promise<boolean> {
    this.cancelProbe();
    const probeId = this.latestProbeId;
    const isReachable = await this.probeClient
      .sendRequest({ path: '/health', signal: this.stopController.signal })
      .then(
        () => true,
        (error: unknown) => !hasErrorKind(error, 'offline', 'timeout', 'aborted'),
      );
    if (isReachable) {
      this.reportResponse();
    } else if (probeId === this.latestProbeId) {
      this.store.setState({ isOnline: false });
      this.probeTimer = setTimeout(() => void this.probeServer(), this.probeDelayMs);
      this.probeDelayMs = Math.min(this.probeDelayMs * 2, MAX_PROBE_DELAY_MS);
    }
    return isReachable;
  }

  private cancelProbe(): void {
    clearTimeout(this.probeTimer);
    this.latestProbeId += 1;
  }
}
