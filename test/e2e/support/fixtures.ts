import { test as baseTest, expect } from '@playwright/test';
import { connectToSharedBackend, type BackendClient } from '../../support/backendClient';
import { PhoneDriver } from './PhoneDriver';

export { expect };

// Chromium itself logs every failed request, which the offline and error journeys cause on purpose.
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

export const test = baseTest.extend<{ backend: BackendClient; phone: PhoneDriver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  backend: ({}, provide) => provide(connectToSharedBackend()),

  async phone({ page, backend }, provide) {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !FAILED_REQUEST_MESSAGE.test(message.text())
      ) {
        consoleProblems.push(message.text());
      }
    });
    await page.goto(process.env.TEST_PREVIEW_URL as string);
    await provide(new PhoneDriver(page, backend));
    expect(consoleProblems).toEqual([]);
  },
});
