import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';
import { TEST_PIN } from '../support/testPin';

function getAppFrame(page: Page) {
  return page.frameLocator('iframe');
}

async function openShellUnlocked(phone: PhoneDriver) {
  const { page } = phone;
  await phone.signInNewFamily('empty');
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  for (const name of TEST_PIN) {
    await getAppFrame(page).getByRole('button', { name, exact: true }).click();
  }
  await getAppFrame(page).getByRole('tab', { name: 'Home' }).waitFor();
}

for (const [controlLabel, expectedHeading] of [
  ['5:00', 'Enter your PIN'],
  ['Clock set back', 'Enter your PIN'],
  ['Reinstall the app', 'Bluewren'],
] as const) {
  test(`the dev menu's "${controlLabel}" leads to "${expectedHeading}"`, async ({
    page,
    phone,
  }) => {
    await openShellUnlocked(phone);

    await phone.pressButton(controlLabel);

    await expect(getAppFrame(page).getByRole('heading')).toHaveText([expectedHeading]);
  });
}

test('the dev menu shows received mail', async ({ page, phone }) => {
  await openShellUnlocked(phone);

  await expect(page.getByText('Bluewren was set up on a new phone').first()).toBeVisible();
});
