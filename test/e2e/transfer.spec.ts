import { listAgencySubmissions } from '../support/submissions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

const blockedAccount = {
  balanceCents: 4000,
  cardBalanceCents: 12000,
  managedPercent: 70,
  cardNumberLast4: '7306',
  cardStatus: 'blocked',
};

async function openTransfer(phone: PhoneDriver) {
  await phone.pressButton('Payment card');
  await phone.pressButton('Transfer');
}

async function reviewTransfer(phone: PhoneDriver, direction: string, typedAmount: string) {
  await openTransfer(phone);
  await phone.page.getByRole('radio', { name: direction }).click();
  await phone.getField('Amount').fill(typedAmount);
  await phone.pressButton('Review transfer');
}

test('acceptance 10: $50 to the card from a balance of $40 is refused', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');

  await reviewTransfer(phone, 'To card', '50');

  await expect(phone.getText('That is more than your managed balance of $40.00.')).toBeVisible();
  await checkScreen(page, 'transfer-over-balance');
});

test('changing the direction clears a balance error', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');
  await reviewTransfer(phone, 'To card', '50');
  await phone.getText(/^That is more than/).waitFor();

  await page.getByRole('radio', { name: 'From card' }).click();

  await expect(phone.getText(/^That is more than/)).toBeHidden();
});

test('a confirmed transfer updates both balances', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');
  await reviewTransfer(phone, 'To card', '19.99');
  await phone.getText('New card balance').waitFor();
  await checkScreen(page, 'transfer-sheet');

  await phone.pressButton('Transfer now');
  await phone.enterPin();
  await phone.getHeading('Transfer sent').waitFor();
  await phone.pressButton('Done');
  await phone.pressButton('Payment card');

  await expect(phone.getText('$139.99')).toBeVisible();
  await expect(phone.getText('$20.01')).toBeVisible();
});

test('a wrong PIN sends no transfer', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily('managed');
  await reviewTransfer(phone, 'From card', '100');

  await phone.pressButton('Transfer now');
  await phone.enterPin('9053');

  await expect(phone.getText(/^Wrong PIN/)).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toEqual([]);
});

test('"Try again" after a restart transfers once', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily('managed');
  await reviewTransfer(phone, 'To card', '10');
  await backend.setFault(crn, 'lose-answer');
  await phone.pressButton('Transfer now');
  await phone.enterPin();
  await phone.getButton('Try again').waitFor();
  await checkScreen(page, 'transfer-outcome-unknown');
  await backend.setFault(crn, 'none');
  await phone.restartAndUnlock();
  await openTransfer(phone);

  await phone.pressButton('Try again');
  await phone.enterPin();

  await expect(phone.getHeading('Transfer sent')).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toHaveLength(1);
});

test('the agency’s refusal refreshes a stale balance', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily('managed');
  await reviewTransfer(phone, 'From card', '100');
  await backend.agencyApi.put(`/control/families/${crn}/managed-account`, {
    cardBalanceCents: 500,
  });

  await phone.pressButton('Transfer now');
  await phone.enterPin();
  await phone.getText('Your balance is too low for this transfer.').waitFor();
  await phone.pressButton('Close');

  await expect(phone.getText('$5.00 on your card')).toBeVisible();
});

test('a blocked card says what to do', async ({ page, phone }) => {
  await phone.signInNewFamily('managed', { records: { managedAccount: blockedAccount } });

  await phone.pressButton('Payment card');

  await expect(phone.getText(/Contact the agency to unblock or replace it/)).toBeVisible();
  await checkScreen(page, 'payment-card-blocked');
});

test('a transfer to a blocked card is refused with the reason', async ({ phone }) => {
  await phone.signInNewFamily('managed', { records: { managedAccount: blockedAccount } });

  await reviewTransfer(phone, 'To card', '10');

  await expect(phone.getText(/^Your card is blocked, so money cannot be moved/)).toBeVisible();
});
