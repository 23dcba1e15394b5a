import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install registers, creates a PIN and shows the next payment', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();

  await expect(phone.getText('Next payment')).toBeVisible();
  await checkScreen(page, 'home');
});
