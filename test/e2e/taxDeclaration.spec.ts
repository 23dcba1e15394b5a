import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function fillDeclaration(phone: PhoneDriver) {
  const { page } = phone;
  await phone.pressButton('No tax return');
  await page.getByRole('combobox', { name: 'Financial year' }).selectOption({ index: 1 });
  await page.getByRole('checkbox', { name: 'Government payments' }).click();
  await page.getByRole('checkbox', { name: /^I do not need to lodge/ }).click();
}

async function sendDeclaration(phone: PhoneDriver) {
  await phone.pressButton('Review declaration');
  await phone.pressButton('Send declaration');
  await phone.getHeading('Declaration sent').waitFor();
}

test('the receipt of a declaration lists its income sources', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await fillDeclaration(phone);
  await page.getByRole('checkbox', { name: 'Something else' }).click();
  await phone.getField('What was the other income?').fill('Market stall');
  await checkScreen(page, 'tax-declaration');

  await sendDeclaration(phone);

  await expect(phone.getText('Government payments Market stall')).toBeVisible();
  await checkScreen(page, 'tax-declaration-receipt');
});

test('an incomplete form scrolls to its first error, on a small screen with large text', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.sendControl('fontScale', 2);
  await phone.pressButton('No tax return');
  await page.getByRole('checkbox', { name: /^I do not need to lodge/ }).click();

  await phone.pressButton('Review declaration');

  await expect(phone.getText('Choose a financial year.')).toBeInViewport();
  await checkScreen(page, 'tax-declaration-errors');
});

test('the form closes when every open year is declared', async ({ page, phone }) => {
  await phone.signInNewFamily();
  for (let index = 0; index < 2; index += 1) {
    await fillDeclaration(phone);
    await sendDeclaration(phone);
    await phone.pressButton('Done');
  }

  await phone.pressButton('No tax return');

  await expect(phone.getHeading('You are up to date')).toBeVisible();
  await checkScreen(page, 'tax-declaration-complete');
});
