import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('a debt shows its balance, rate and progress', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await phone.pressButton('Money owed');

  await expect(phone.getText('$600.00')).toBeVisible();
  await expect(phone.getText('$24.00 a fortnight')).toBeVisible();
  await expect(phone.getText('$360.00 of $960.00 repaid')).toBeVisible();
  await checkScreen(page, 'debts');
});

test('several debts show their total', async ({ page, phone }) => {
  await phone.signInNewFamily('long', { payments: [] });

  await phone.pressButton('Money owed');

  await expect(phone.getText('$11,830.50')).toBeVisible();
  await checkScreen(page, 'debts-several');
});

test('a family without debts sees "You owe nothing"', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');

  await phone.pressButton('Money owed');

  await expect(phone.getHeading('You owe nothing')).toBeVisible();
  await checkScreen(page, 'debts-empty');
});
