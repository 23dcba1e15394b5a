import type { NetworkMonitor, Unsubscribe } from '../../device/core';
import type { HttpClient } from '../api/HttpClient';
import type { JsonStore } from '../storage/JsonStore';
import { SerialQueue } from './SerialQueue';

const STORAGE_KEY = 'pendingRevocations';
const RETRY_DELAY_MS = 30_000;

/** Tells the server of sign-outs. Each revocation token is kept until the server confirms it. */
export class RevocationQueue {
  private readonly sendQueue = new SerialQueue();
  private readonly stopController = new AbortController();
  private readonly unsubscribe: Unsubscribe;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly deviceStore: JsonStore,
    private readonly http: HttpClient,
    network: NetworkMonitor,
  ) {
    this.unsubscribe = network.subscribe((isConnected) => {
      if (isConnected !== false) {
        void this.sendPendingTokens();
      }
    });
  }

  enqueueToken(revocationToken: string): void {
    this.deviceStore.writeValue(STORAGE_KEY, [...this.readTokens(), revocationToken]);
    void this.sendPendingTokens();
  }

  /** Never rejects: a failure schedules a retry. */
  sendPendingTokens(): Promise<void> {
    return this.sendQueue.runTask(async () => {
      clearTimeout(this.retryTimer);
      await Promise.allSettled(this.readTokens().map((token) => this.sendToken(token)));
      if (this.readTokens().length > 0 && !this.stopController.signal.aborted) {
        this.retryTimer = setTimeout(() => void this.sendPendingTokens(), RETRY_DELAY_MS);
      }
    });
  }

  stop(): void {
    this.unsubscribe();
    this.stopController.abort();
    clearTimeout(this.retryTimer);
  }

  private async sendToken(revocationToken: string): Promise<void> {
    await this.http.sendRequest({
      method: 'POST',
      path: '/auth/sign-out',
      body: { revocationToken },
      signal: this.stopController.signal,
    });
    const remainingTokens = this.readTokens().filter((token) => token !== revocationToken);
    this.deviceStore.writeValue(STORAGE_KEY, remainingTokens);
  }

  private readTokens(): string[] {
    return this.deviceStore.readValue(STORAGE_KEY) ?? [];
  }
}
