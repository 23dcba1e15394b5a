import { readFile } from 'node:fs/promises';
import { MEGABYTE } from '@bluewren/contract/files';
import { createPagePhoto, createPdf } from '../support/documentFixtures';
import { postVaultFile } from '../support/storedFileFixtures';
import { checkScreen } from './support/checkScreen';
import { chooseFiles } from './support/chooseFiles';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

const PDF_NAME = 'Свидетельство 100% #1.pdf';

async function openAddScreen(phone: PhoneDriver) {
  const login = await phone.signInNewFamily();
  await phone.pressButton('Secure vault');
  await phone.pressButton('Add a document');
  return login;
}

async function pickFile(
  phone: PhoneDriver,
  buttonName: 'Take a photo' | 'Choose a PDF',
  name: string,
  buffer: Buffer,
) {
  await chooseFiles(phone, buttonName, { [name]: buffer });
  await phone.getField('Name').waitFor();
}

async function addPdf(phone: PhoneDriver, pdf: Buffer) {
  const login = await openAddScreen(phone);
  await pickFile(phone, 'Choose a PDF', PDF_NAME, pdf);
  await phone.pressButton('Save to vault');
  await phone.getText(PDF_NAME).waitFor();
  return login;
}

test('a photo is named, saved and opened', async ({ page, phone }) => {
  await openAddScreen(phone);
  await checkScreen(page, 'vault-add');
  await pickFile(phone, 'Take a photo', 'photo.jpg', await createPagePhoto());
  await checkScreen(page, 'vault-add-photo');

  await phone.getField('Name').fill('Mia’s birth certificate');
  await phone.pressButton('Save to vault');
  await phone.getText('Mia’s birth certificate').click();

  await expect(page.getByRole('img', { name: 'Mia’s birth certificate' })).toBeVisible();
  await checkScreen(page, 'vault-photo');
});

test('an enlarged photo follows a drag', async ({ page, phone }) => {
  await openAddScreen(phone);
  await pickFile(phone, 'Take a photo', 'photo.jpg', await createPagePhoto());
  await phone.pressButton(/^Check the photo/);
  await phone.pressButton('Zoom in');

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 20 });
  await page.mouse.up();

  const photo = page.getByRole('img', { name: 'Check the photo' });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 780 });
});

test('a renamed PDF is shared under its new name', async ({ page, phone }) => {
  const pdf = await createPdf();
  await addPdf(phone, pdf);

  await phone.pressButton(`Actions for ${PDF_NAME}`);
  await phone.pressButton('Rename');
  await checkScreen(page, 'vault-rename');
  await phone.getField('Name').fill('Lease 2026');
  await phone.pressButton('Save name');
  await phone.pressButton('Actions for Lease 2026');
  const [download] = await Promise.all([page.waitForEvent('download'), phone.pressButton('Share')]);

  expect(download.suggestedFilename()).toBe('Lease 2026.pdf');
  expect(await readFile(await download.path())).toEqual(pdf);
});

test('a document whose upload is cut off is kept for another try', async ({ page, phone }) => {
  await openAddScreen(phone);
  await pickFile(phone, 'Choose a PDF', PDF_NAME, await createPdf());
  await page.route('**/api/files', (route) => route.abort(), { times: 1 });

  await phone.pressButton('Save to vault');
  await phone.getButton('Try again').waitFor();
  await checkScreen(page, 'vault-add-failed');
  await phone.pressButton('Try again');

  await expect(phone.getText(PDF_NAME)).toBeVisible();
});

test('an unsaved document keeps its name through a restart', async ({ page, phone }) => {
  await openAddScreen(phone);
  await pickFile(phone, 'Take a photo', 'page.jpg', await createPagePhoto());
  await phone.getField('Name').fill('Lease');
  await page.route('**/api/files', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Save to vault');
  await phone.getButton('Try again').waitFor();

  await phone.restartAndUnlock();
  await phone.pressButton('Secure vault');
  await phone.getText('You have a document that is not saved yet.').waitFor();
  await checkScreen(page, 'vault-unsaved-draft');
  await phone.pressButton('Finish saving it');
  await phone.pressButton('Save to vault');

  await expect(phone.getButton(/^Lease/)).toBeVisible();
  await expect(phone.getButton('Add a document')).toBeVisible();
});

test('leaving without saving discards the document', async ({ phone }) => {
  await openAddScreen(phone);
  await pickFile(phone, 'Choose a PDF', PDF_NAME, await createPdf());

  await phone.pressButton('Back');
  await phone.pressButton('Leave');
  await phone.pressButton('Add a document');

  await expect(phone.getButton('Choose a PDF')).toBeVisible();
});

test('the vault returns after signing out and in, and then reads offline', async ({
  page,
  phone,
}) => {
  const login = await addPdf(phone, await createPdf({ pageCount: 2 }));
  await phone.pressButton('Back');
  await phone.getTab('Menu').click();
  await phone.pressButton('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await Promise.all([page.waitForResponse('**/api/files/*'), phone.completeSetup(login)]);
  await phone.setAirplaneMode(true);
  await phone.pressButton('Secure vault');
  await phone.getText(PDF_NAME).click();

  await expect(page.getByRole('document', { name: PDF_NAME })).toContainText('Statement, page 2');
});

test('a large document is downloaded only on request', async ({ page, phone, backend }) => {
  const customer = await backend.registerFamily();
  const lease = await createPdf({ paddingBytes: 6 * MEGABYTE });
  await postVaultFile(backend.serverUrl, customer, {
    title: 'Lease, 12 Sample Street',
    bytes: lease,
  });
  await postVaultFile(backend.serverUrl, customer, {
    title: 'Payslip',
    bytes: await createPagePhoto(),
  });
  await phone.completeSetup(customer);
  await phone.pressButton('Secure vault');
  await expect(phone.getText('Not on this phone')).toHaveCount(1);
  await checkScreen(page, 'vault');

  await phone.pressButton('Download all (6 MB)');

  await expect(phone.getText('Not on this phone')).toHaveCount(0);
});

test('a PDF that needs a password says so', async ({ page, phone }) => {
  await addPdf(phone, await createPdf({ userPassword: 'secret' }));

  await phone.getText(PDF_NAME).click();

  await expect(phone.getHeading('This PDF needs a password')).toBeVisible();
  await checkScreen(page, 'vault-password');
});
