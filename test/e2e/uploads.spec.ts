import { createPagePhoto, createPdf } from '../support/documentFixtures';
import { listAgencySubmissions, postSubmission } from '../support/submissions';
import { checkScreen } from './support/checkScreen';
import { chooseFiles } from './support/chooseFiles';
import { corruptKeychainEntry } from './support/corruptKeychainEntry';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function startUpload(phone: PhoneDriver) {
  await phone.pressButton('Upload documents');
  await phone.pressButton('New upload');
}

async function takePhotos(phone: PhoneDriver, pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await chooseFiles(phone, 'Take a photo', { 'page.jpg': await createPagePhoto(pageNumber) });
    await expect(phone.getText(`${pageNumber} of 10 pages`)).toBeVisible();
  }
}

test('acceptance 8: 3 pages sent offline are pending, then submitted on reconnection', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily();
  await phone.pressButton('Upload documents');
  await expect(phone.getHeading('No documents sent yet')).toBeVisible();
  await checkScreen(page, 'uploads-empty');
  await phone.setAirplaneMode(true);
  await phone.pressButton('New upload');
  await takePhotos(phone, 3);
  await checkScreen(page, 'uploads-pages-offline');

  await phone.pressButton('Send documents');
  await expect(phone.getText('Pending')).toBeVisible();
  await checkScreen(page, 'uploads-pending');
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Submitted')).toBeVisible();
  const submissions = await listAgencySubmissions(backend, crn);
  expect(submissions).toMatchObject([{ body: { documents: [{}, {}, {}] } }]);
  await expect(phone.getText(submissions[0].reference)).toBeVisible();
});

test('a restart during an upload resumes it', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await startUpload(phone);
  await takePhotos(phone, 2);
  await page.route('**/files', () => undefined);
  await page.route('**/files', (route) => route.continue(), { times: 1 });
  await phone.pressButton('Send documents');
  await expect(phone.getText('Uploading')).toBeVisible();
  await expect(phone.getText(/^Sending page 2 of 2/)).toBeVisible();
  await checkScreen(page, 'uploads-progress');

  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.restartAndUnlock();
  await phone.pressButton('Upload documents');

  await expect(phone.getText('Submitted')).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toHaveLength(1);
});

test('pages are sent in their edited order', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  const title = 'Свидетельство 100% #1.pdf';
  await startUpload(phone);
  const photos = { 'a.jpg': await createPagePhoto(1), 'b.jpg': await createPagePhoto(2) };
  await chooseFiles(phone, 'Choose a photo', photos);
  await chooseFiles(phone, 'Choose a PDF', { [title]: await createPdf({ pageCount: 4 }) });
  await expect(phone.getText('6 of 10 pages')).toBeVisible();

  await phone.pressButton('Remove Page 1');
  await phone.pressButton('Remove');
  await phone.pressButton('Move Pages 2 to 5 up');
  await checkScreen(page, 'uploads-reordered');
  await phone.pressButton('Send documents');

  await expect(phone.getText('Submitted')).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { body: { documents: [{ title }, { title: null }] } },
  ]);
  await checkScreen(page, 'uploads-submitted');
});

test('a reference can be picked from Receipts', async ({ page, phone, backend }) => {
  const customer = await backend.registerFamily();
  const { body } = await postSubmission(customer.api, '/advance-claims', { amountCents: 10_000 });
  await phone.completeSetup(customer);
  await startUpload(phone);

  await phone.pressButton('Choose from Receipts');
  await checkScreen(page, 'uploads-choose-receipt');
  await phone.pressButton(new RegExp(body.reference));

  await expect(phone.getField('Reference number (optional)')).toHaveValue(body.reference);
});

test('sent pages can be viewed offline', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await startUpload(phone);
  await takePhotos(phone, 1);
  await phone.pressButton('Send documents');
  await phone.pressButton(/Submitted/);
  await phone.setAirplaneMode(true);

  await phone.pressButton('View what you sent');

  await expect(page.getByRole('img', { name: 'Documents' })).toBeVisible();
});

test('pages that were not sent are kept as a draft across a restart', async ({ phone }) => {
  await phone.signInNewFamily();
  await startUpload(phone);
  await takePhotos(phone, 2);

  await phone.restartAndUnlock();
  await phone.pressButton('Upload documents');
  await phone.pressButton('Continue draft');
  await phone.pressButton('Send documents');

  await expect(phone.getButton(/2 pages.*Submitted/)).toBeVisible();
});

test('a denied camera offers the pickers', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.sendControl('cameraPermission', false);
  await startUpload(phone);

  await phone.pressButton('Take a photo');

  await expect(phone.getText(/not allowed to use the camera\. Choose a photo/)).toBeVisible();
  await checkScreen(page, 'uploads-camera-denied');
  await chooseFiles(phone, 'Choose a photo', { 'page.jpg': await createPagePhoto() });
  await expect(phone.getText('1 of 10 pages')).toBeVisible();
});

test('a refused upload can be edited and sent again', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await backend.setFault(crn, 'reject');
  await startUpload(phone);
  await takePhotos(phone, 1);
  await phone.getField('What is it? (optional)').fill('Payslip');
  await phone.pressButton('Send documents');
  await expect(phone.getText(/while your record is being reviewed/)).toBeVisible();
  await checkScreen(page, 'uploads-failed');
  await backend.setFault(crn, 'none');

  await phone.pressButton('Edit');
  await phone.getField('Reference number (optional)').fill('req 2041');
  await phone.pressButton('Send documents');

  await expect(phone.getText('Submitted')).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { body: { description: 'Payslip', linkedRef: 'REQ-2041' } },
  ]);
});

test('Home shows an upload that failed', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await backend.setFault(crn, 'reject');
  await startUpload(phone);
  await takePhotos(phone, 1);
  await phone.pressButton('Send documents');
  await expect(phone.getText('Failed')).toBeVisible();

  await phone.pressButton('Back');

  await expect(phone.getText('An upload did not go through')).toBeVisible();
  await phone.getText('Next payment').scrollIntoViewIfNeeded();
  await checkScreen(page, 'home-failed-upload');
});

test('an upload queue whose key is unreadable can be reset', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await corruptKeychainEntry(page, 'au.bluewren.app.uploadQueueKey');
  await phone.restartAndUnlock();
  await phone.pressButton('Upload documents');
  await phone.getHeading('We can’t open your uploads').waitFor();
  await checkScreen(page, 'uploads-unreadable');

  await phone.pressButton('Reset uploads');
  await checkScreen(page, 'uploads-reset');
  await phone.pressButton('Reset');

  await expect(phone.getButton('New upload')).toBeVisible();
});
