import type { BackgroundFetch } from '../../../src/device/push';
import { backgroundFetchCommand } from '../controls/pushControls';

/** Far shorter than on a phone, so that a reminder reaches a locked preview without a long wait. */
const FETCH_INTERVAL_MS = 30_000;

export const browserBackgroundFetch: BackgroundFetch = {
  registerTask(task) {
    let timer: number | undefined;
    backgroundFetchCommand.subscribe(task);
    return {
      async start() {
        window.clearInterval(timer);
        timer = window.setInterval(task, FETCH_INTERVAL_MS);
      },
      stop: async () => window.clearInterval(timer),
    };
  },
};
