import { PUSH_TOKEN_HEADER, type PushMessage, type PushMessagePage } from '@bluewren/contract/push';
import type { Unsubscribe } from '../../device/core';
import type { PushChannel, PushMessageListener } from '../../device/push';
import { hasErrorKind } from '../api/ApiError';
import type { Services } from '../createServices';
import type { Account } from '../session/account';

const TOKEN_KEY = 'push:token';
const CURSOR_KEY = 'push:cursor';
const TOKEN_BYTE_COUNT = 24;

/** The push channel that polls the Bluewren server. Its token is random and lasts one sign-in. */
export class ServerPushChannel implements PushChannel {
  private readonly messageListeners = new Set<PushMessageListener>();

  constructor(private readonly services: Pick<Services, 'device' | 'http' | 'session'>) {}

  async register(): Promise<string> {
    const { api, store } = this.getAccount();
    const savedToken = store.readValue<string>(TOKEN_KEY);
    if (savedToken) {
      return savedToken;
    }
    const pushToken = this.services.device.crypto.createRandomBase64(TOKEN_BYTE_COUNT);
    await api.sendRequest({ method: 'PUT', path: '/push/token', body: { pushToken } });
    store.writeValue(TOKEN_KEY, pushToken);
    return pushToken;
  }

  onMessage(listener: PushMessageListener): Unsubscribe {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  onOpen(listener: (message: PushMessage) => void): Unsubscribe {
    return this.services.device.notifications.subscribeToTaps(listener);
  }

  /** Passes each new message to the listeners. The cursor advances only after they all succeed. */
  async pollMessages(pushToken: string): Promise<void> {
    const account = this.getAccount();
    const { items, cursor } = await this.fetchPage(account, pushToken);
    const listeners = [...this.messageListeners];
    await Promise.all(items.flatMap((message) => listeners.map((listener) => listener(message))));
    account.store.writeValue(CURSOR_KEY, cursor);
  }

  private async fetchPage(account: Account, pushToken: string): Promise<PushMessagePage> {
    try {
      const { body } = await this.services.http.sendRequest<PushMessagePage>({
        path: '/push/messages',
        query: { after: account.store.readValue<number>(CURSOR_KEY) },
        headers: { [PUSH_TOKEN_HEADER]: pushToken },
        signal: account.closeSignal,
      });
      return body;
    } catch (error) {
      if (hasErrorKind(error, 'unauthorized')) {
        // The next `register` stores a new token, or finds that the sign-in was revoked.
        account.store.removeValue(TOKEN_KEY);
      }
      throw error;
    }
  }

  private getAccount(): Account {
    const { account } = this.services.session.store.getState();
    if (!account) {
      throw new Error('ServerPushChannel requires an open account.');
    }
    return account;
  }
}
