import { expect, test } from './support/fixtures';

test('the preview doubles body text at a font scale of 2', async ({ phone }) => {
  await expect(phone.getText('Set up')).toHaveCSS('font-size', '16px');

  await phone.sendControl('fontScale', 2);

  await expect(phone.getText('Set up')).toHaveCSS('font-size', '32px');
});

test('the preview mirrors text alignment in Arabic', async ({ page, phone }) => {
  await phone.pressButton(/English/);

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(phone.getHeading('اللغة')).toHaveCSS('text-align', 'right');
});
