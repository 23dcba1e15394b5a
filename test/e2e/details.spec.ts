import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function openForm(phone: PhoneDriver, buttonName: string) {
  await phone.pressButton('My details');
  await phone.pressButton(buttonName);
}

async function reviewBankAccount(phone: PhoneDriver, typedBsb: string) {
  await openForm(phone, 'Update bank account');
  await phone.getField('BSB').fill(typedBsb);
  await phone.getField('Account number').fill('0012 3456');
  await phone.pressButton('Review change');
}

async function sendAndReopenDetails(phone: PhoneDriver) {
  await phone.pressButton('Review change');
  await phone.pressButton('Send change');
  await phone.pressButton('Done');
  await phone.pressButton('My details');
}

test('My details masks the account number', async ({ page, phone }) => {
  await phone.signInNewFamily('long', { payments: [] });

  await phone.pressButton('My details');

  await expect(phone.getText('Ending 4821')).toBeVisible();
  await checkScreen(page, 'details');
});

test('acceptance 6: BSB "12345" shows an error and sends nothing', async ({ page, phone }) => {
  await phone.signInNewFamily();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await reviewBankAccount(phone, '12345');

  await expect(phone.getText('The BSB must be 6 digits.')).toBeVisible();
  await checkScreen(page, 'details-bank-error');
  expect(requestedUrls.filter((url) => url.includes('/details/bank-account'))).toEqual([]);
});

test('a bank change needs the PIN and leaves a masked receipt', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await reviewBankAccount(phone, '062 000');
  await phone.getText('00123456').waitFor();
  await checkScreen(page, 'details-bank-review');

  await phone.pressButton('Send change');
  await phone.enterPin();

  await expect(phone.getHeading('New bank account sent')).toBeVisible();
  await expect(phone.getText('Ending 3456')).toBeVisible();
  await checkScreen(page, 'details-bank-receipt');
});

test('a first address shows in My details once sent', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await openForm(phone, 'Update home address');
  await phone.getField('Street address').fill('7 O’Brien Place');
  await phone.getField('Suburb, town or community').fill('Gillen');
  await page.getByRole('combobox', { name: 'State or territory' }).selectOption('NT');
  await phone.getField('Postcode').fill('0870');
  await checkScreen(page, 'details-address');

  await sendAndReopenDetails(phone);

  await expect(phone.getText('7 O’Brien Place')).toBeVisible();
  await expect(phone.getText('Gillen NT 0870')).toBeVisible();
});

test('a new rent shows in My details once sent', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await openForm(phone, 'Update housing and rent');
  await phone.getField('Rent or board each fortnight').fill('1,200.5');
  await checkScreen(page, 'details-accommodation');

  await sendAndReopenDetails(phone);

  await expect(phone.getText('$1,200.50 a fortnight')).toBeVisible();
});

test('a mobile typed with +61 shows in national form once sent', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await openForm(phone, 'Update phone and email');
  await phone.getField('Mobile number').fill('+61 491 570 159');
  await checkScreen(page, 'details-contact');

  await sendAndReopenDetails(phone);

  await expect(phone.getText('0491 570 159')).toBeVisible();
});

test('a rejected address keeps what was typed', async ({ phone }) => {
  await phone.signInNewFamily();
  await openForm(phone, 'Update home address');
  await phone.getField('Street address').fill('PO Box 12');
  await phone.pressButton('Review change');
  await phone.pressButton('Send change');
  await phone.getText('We need the address where you live, not a post office box.').waitFor();

  await phone.pressButton('Change my answers');

  await expect(phone.getField('Street address')).toHaveValue('PO Box 12');
});
