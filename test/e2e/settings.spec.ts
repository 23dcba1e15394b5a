import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('the chosen appearance applies and survives a restart', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.getTab('Menu').click();
  await checkScreen(page, 'menu');
  await phone.pressButton('Settings');
  await checkScreen(page, 'settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(phone.getHeading('Enter your PIN')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('choosing Arabic in Settings translates and mirrors the screen', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Settings');
  await phone.pressButton(/^Language/);
  await expect(phone.getText(/model-translated/)).toBeVisible();
  await checkScreen(page, 'language');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(phone.getHeading('اللغة')).toBeVisible();
  expect((await phone.getButton('رجوع').boundingBox())?.x).toBeGreaterThan(300);
});

test('a language chosen on Welcome survives a restart', async ({ page, phone }) => {
  await phone.pressButton(/English/);

  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await page.reload();

  await expect(phone.getButton(/Tiếng Việt/)).toBeVisible();
});
