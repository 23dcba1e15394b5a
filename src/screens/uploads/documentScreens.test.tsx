import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAgencyDate } from '../../../dev/agency/family';
import type { TestSelection } from '../../../test/support/device/captureCapabilities';
import type { TestDevice } from '../../../test/support/device/createTestDevice';
import { createPagePhoto, createPdf } from '../../../test/support/documentFixtures';
import { pressWhenEnabled } from '../../../test/support/formSteps';
import { backend, renderFeature } from '../../../test/support/renderApp';

async function addFiles(device: TestDevice, buttonName: string, ...files: TestSelection[]) {
  device.pickers.setSelection(...files);
  await pressWhenEnabled(buttonName);
}

async function takePhoto(device: TestDevice) {
  await addFiles(device, 'Take a photo', { bytes: await createPagePhoto() });
  await screen.findByText('1 of 10 pages');
}

async function renderNewUpload() {
  const app = await renderFeature('upload-documents', 'empty');
  await pressWhenEnabled('New upload');
  return app;
}

async function renderRefusedUpload() {
  const { crn, device } = await renderNewUpload();
  await backend.setFault(crn, 'reject');
  await takePhoto(device);
  await pressWhenEnabled('Send documents');
  await screen.findByText('Failed');
}

async function renderBirthProofReview() {
  const app = await renderFeature('newborn', 'empty');
  fireEvent.changeText(await screen.findByLabelText('Baby’s full name'), '李明');
  fireEvent.changeText(screen.getByLabelText('Claim reference'), 'CLM-2041');
  await pressWhenEnabled(/^Date of birth/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), getAgencyDate());
  await takePhoto(app.device);
  await pressWhenEnabled('Review details');
  return app;
}

test('a PDF that needs a password is refused with the cause', async () => {
  const { device } = await renderNewUpload();

  await addFiles(device, 'Choose a PDF', { bytes: await createPdf({ userPassword: 'user' }) });

  expect(await screen.findByText(/needs a password.*Take photos/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 10 pages')).toBeOnTheScreen();
});

test('at 10 pages, the source buttons give way to a notice', async () => {
  const { device } = await renderNewUpload();

  await addFiles(device, 'Choose a PDF', { bytes: await createPdf({ pageCount: 10 }) });

  expect(await screen.findByText(/reached the limit of 10 pages/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('a page that cannot be saved asks for free storage', async () => {
  const { device } = await renderNewUpload();
  device.files.writeBytes = () => Promise.reject(new Error('ENOSPC'));

  await addFiles(device, 'Take a photo', { bytes: await createPagePhoto() });

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

test('a double tap on "Send documents" queues one upload', async () => {
  const { crn, device } = await renderNewUpload();
  await backend.setFault(crn, 'reject');
  await takePhoto(device);
  const button = await screen.findByRole('button', { name: 'Send documents', disabled: false });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findAllByText('Failed');
  expect(screen.getAllByText(/^1 page ·/)).toHaveLength(1);
});

test('a submitted upload is announced', async () => {
  const { device } = await renderNewUpload();
  await takePhoto(device);

  await pressWhenEnabled('Send documents');

  expect(await screen.findByText('Documents sent')).toBeOnTheScreen();
});

test('a refused upload opens for editing with its pages', async () => {
  await renderRefusedUpload();

  await pressWhenEnabled('Edit');

  expect(await screen.findByRole('heading', { name: 'Edit upload' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check Page 1' })).toBeOnTheScreen();
});

test('a removed upload leaves the list', async () => {
  await renderRefusedUpload();

  await pressWhenEnabled('Remove');
  await pressWhenEnabled('Remove upload');

  expect(await screen.findByText('No documents sent yet')).toBeOnTheScreen();
});

test('the relationship form dials 1800RESPECT', async () => {
  const { device } = await renderFeature('report-change', 'empty');
  await pressWhenEnabled('What has changed?, Choose one');
  await pressWhenEnabled('Done');

  await pressWhenEnabled('Call this number');

  expect(device.links.openedUrls).toEqual(['tel:1800737732']);
});

test('"Try again" does not upload the proof of birth again', async () => {
  const { crn, device } = await renderBirthProofReview();
  const uploadFile = jest.spyOn(device.transfers, 'uploadFile');
  await backend.setFault(crn, 'down');
  await pressWhenEnabled('Send proof of birth');
  await screen.findByRole('button', { name: 'Try again' });
  await backend.setFault(crn, 'none');

  await pressWhenEnabled('Try again');

  await screen.findByText('Proof of birth sent');
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('a sent proof of birth leaves no draft', async () => {
  const { device } = await renderBirthProofReview();
  await pressWhenEnabled('Send proof of birth');
  await screen.findByText('Proof of birth sent');

  await act(async () => device.links.emit('bluewren://newborn'));

  expect(await screen.findByText('0 of 10 pages')).toBeOnTheScreen();
});
