import type { Unsubscribe } from '../../device/core';
import type { Services } from '../createServices';
import { readNotificationStatus } from './notificationStatus';

type Poll = () => Promise<void>;

const FOREGROUND_INTERVAL_MS = 60_000;

/** Each background poll costs a TLS handshake of prepaid data, and reminders are due in days. */
const BACKGROUND_INTERVAL_MINUTES = 60;

/** Polls while the app is unlocked and on screen, which also keeps the unread badge current. */
export function startForegroundPolling({ device, session }: Services, poll: Poll): Unsubscribe {
  let isInBackground = false;
  let timer: ReturnType<typeof setInterval> | undefined;

  const updateTimer = (): void => {
    if (isInBackground || session.store.getState().status !== 'unlocked') {
      clearInterval(timer);
      timer = undefined;
    } else if (timer === undefined) {
      timer = setInterval(poll, FOREGROUND_INTERVAL_MS);
      void poll();
    }
  };
  const unsubscribeSession = session.store.subscribe(updateTimer);
  const unsubscribeLifecycle = device.lifecycle.subscribe((state) => {
    isInBackground = state === 'background';
    updateTimer();
  });
  return () => {
    unsubscribeSession();
    unsubscribeLifecycle();
    clearInterval(timer);
  };
}

/** Polls by the system's background fetch while signed in, unless no notification could show. */
export function startBackgroundPolling(services: Services, poll: Poll): Unsubscribe {
  const schedule = services.device.backgroundFetch.registerTask(async () => {
    if ((await readNotificationStatus(services)) === 'on') {
      await poll();
    }
  });
  return services.session.store.subscribe(({ account }, previousState) => {
    if (account !== previousState.account) {
      // With background refresh turned off, messages arrive when the app is next opened.
      void Promise.allSettled([
        account ? schedule.start(BACKGROUND_INTERVAL_MINUTES) : schedule.stop(),
      ]);
    }
  });
}
