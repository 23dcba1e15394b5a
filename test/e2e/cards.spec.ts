import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('the wallet lists the current card above the expired card', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await phone.pressButton('Concession cards');

  await expect(phone.getButton(/Expiry/)).toHaveText([
    /^Health Care CardCurrent/,
    /^Pensioner Concession CardExpired/,
  ]);
  await checkScreen(page, 'cards-wallet');
});

test('tapping a card shows it full screen', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Concession cards');

  await phone.pressButton(/^Health Care Card/);

  await expect(phone.getHeading('Health Care Card')).toBeVisible();
  await expect(phone.getText(/^Last checked/)).toBeVisible();
  await checkScreen(page, 'cards-full-screen');
});

test('a family without cards gets an explanation in each section', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');

  await phone.getTab('Cards').click();
  await expect(phone.getHeading('No concession cards')).toBeVisible();
  await phone.getTab('Payment card').click();
  await expect(phone.getHeading('No payment card')).toBeVisible();
  await checkScreen(page, 'payment-card-empty');
});

test('the payment card shows both balances, the split and the status', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');

  await phone.pressButton('Payment card');

  await expect(phone.getText('$120.00')).toBeVisible();
  await expect(phone.getText('$40.00')).toBeVisible();
  await expect(phone.getText(/^50% of each payment is managed/)).toBeVisible();
  await expect(phone.getText('Active')).toBeVisible();
  await checkScreen(page, 'payment-card');
});

test('acceptance 7: cards that were never opened show in airplane mode', async ({
  page,
  phone,
}) => {
  const cardsFetched = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/cards'),
  );
  await phone.signInNewFamily();
  await cardsFetched;
  await phone.setAirplaneMode(true);
  await phone.restartAndUnlock();

  await phone.pressButton('Concession cards');

  await expect(phone.getText('Health Care Card')).toBeVisible();
  await expect(phone.getText(/^Offline\. Showing what was saved/)).toBeVisible();
  await checkScreen(page, 'cards-offline');
});

test('acceptance 7: submit buttons are disabled in airplane mode', async ({ phone }) => {
  await phone.signInNewFamily('managed');
  await phone.pressButton('Payment card');
  await phone.pressButton('Transfer');

  await phone.setAirplaneMode(true);

  await expect(phone.getButton('Review transfer')).toBeDisabled();
  await expect(phone.getText('Needs connection')).toBeVisible();
});
