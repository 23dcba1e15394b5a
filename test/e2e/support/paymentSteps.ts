import type { Page } from '@playwright/test';
import type { PhoneDriver } from './PhoneDriver';

export async function openFilterSheet(phone: PhoneDriver) {
  await phone.pressButton(/, search and filter$/);
  await phone.getHeading('Search and filter').waitFor();
}

export async function applyDatePreset(phone: PhoneDriver, name: string) {
  await openFilterSheet(phone);
  await phone.page.getByRole('radio', { name }).click();
  await phone.pressButton('Show results');
}

/** Waits for the background download of the history, of which no screen gives a sign. */
export async function waitForSavedHistory(page: Page) {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith(':payments:index')),
  );
}
