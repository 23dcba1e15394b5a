import type { Page } from '@playwright/test';

/** Sends a preview command or sets a preview setting, and waits until the page has received it. */
export async function sendPreviewControl(page: Page, name: string, payload?: unknown) {
  await page.evaluate(
    ([channelName, message]) =>
      new Promise<void>((resolve) => {
        // Channels receive in order of creation, so this one receives after the app's.
        const receiver = new BroadcastChannel(channelName);
        receiver.onmessage = () => resolve(receiver.close());
        new BroadcastChannel(channelName).postMessage(message);
      }),
    [`preview:${name}`, payload] as const,
  );
}
