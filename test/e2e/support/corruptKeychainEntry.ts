import type { Page } from '@playwright/test';

/** From the next launch, reading the preview's keychain entry `name` throws until it is replaced. */
export async function corruptKeychainEntry(page: Page, name: string) {
  const storedValue = await page.evaluate((key) => localStorage[key], `keychain:${name}`);
  await page.addInitScript((corruptValue) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      const value = getItem.call(this, key);
      if (value === corruptValue) {
        throw new Error(`${key} cannot be decrypted.`);
      }
      return value;
    };
  }, storedValue);
}
