import { expect, test, vi } from 'vitest';
import { createPagePhoto } from '../../../test/support/documentFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { UploadPhone } from '../../../test/support/UploadPhone';
import { saveDraft } from './drafts';
import { countUnsentUploads } from './unsentUploads';

const backend = await startSuiteBackend();

async function startPhoneWithPendingUpload() {
  const phone = await UploadPhone.start(backend);
  await phone.setOffline(true);
  return { phone, digests: await phone.queuePhotos(2) };
}

async function saveDraftWithPhoto(phone: UploadPhone) {
  const document = await phone.savePhoto(await createPagePhoto());
  saveDraft(phone.account, '/change-reports', { documents: [document] });
  return document;
}

test('counts a pending upload as unsent', async () => {
  const { phone } = await startPhoneWithPendingUpload();

  expect(await countUnsentUploads(phone.services, phone.account)).toBe(1);
});

test.each(['forgotPin', 'pinAttemptsExceeded', 'revoked'] as const)(
  'after %s, an unsent upload is sent when the same CRN registers',
  async (reason) => {
    const { phone, digests } = await startPhoneWithPendingUpload();

    await phone.services.session.signOut(reason);
    await phone.signIn(phone.login);

    await expect.poll(() => phone.listAcceptedDigests()).toEqual([digests]);
  },
);

test('another CRN does not get the unsent upload', async () => {
  const { phone } = await startPhoneWithPendingUpload();

  await phone.services.session.signOut('forgotPin');
  await phone.signIn(await backend.createFamily('empty'));

  expect(phone.listUploads()).toEqual([]);
});

test('another customer signing out does not discard the unsent upload', async () => {
  const { phone, digests } = await startPhoneWithPendingUpload();
  const firstLogin = phone.login;
  await phone.services.session.signOut('forgotPin');
  await phone.signIn(await backend.createFamily('empty'));

  await phone.services.session.signOut('requested');
  await phone.signIn(firstLogin);

  await expect.poll(() => phone.listAcceptedDigests()).toEqual([digests]);
});

test('a requested sign-out discards the queue and its pages', async () => {
  const { phone } = await startPhoneWithPendingUpload();

  await phone.services.session.signOut('requested');

  expect(await phone.listPageFiles()).toEqual([]);
  await phone.signIn(phone.login);
  expect(phone.listUploads()).toEqual([]);
});

test('a requested sign-out deletes the pages of a queue whose key is unreadable', async () => {
  const { phone } = await startPhoneWithPendingUpload();
  vi.spyOn(phone.device.keychain, 'readSecret').mockRejectedValueOnce(new Error('Keystore fault'));

  await phone.services.session.signOut('requested');

  expect(await phone.listPageFiles()).toEqual([]);
});

test('a forced sign-out during a keychain fault keeps the unsent upload', async () => {
  const { phone, digests } = await startPhoneWithPendingUpload();
  vi.spyOn(phone.device.keychain, 'readSecret').mockRejectedValueOnce(new Error('Keystore fault'));

  await phone.services.session.signOut('forgotPin');
  await phone.signIn(phone.login);

  await expect.poll(() => phone.listAcceptedDigests()).toEqual([digests]);
});

test('any sign-out deletes the pages of drafts', async () => {
  const phone = await UploadPhone.start(backend);
  await saveDraftWithPhoto(phone);

  await phone.services.session.signOut('forgotPin');

  expect(await phone.listPageFiles()).toEqual([]);
});

test('any sign-out deletes the temporary files of the pickers', async () => {
  const { device, services } = await UploadPhone.start(backend);
  device.pickers.setSelection({ bytes: await createPagePhoto() });
  await device.pickers.takePhoto();

  await services.session.signOut('forgotPin');

  expect(device.pickers.temporaryFiles.size).toBe(0);
});

test('a restart keeps the pages of drafts and deletes unreferenced ones', async () => {
  const phone = await UploadPhone.start(backend);
  const { path } = await saveDraftWithPhoto(phone);
  await phone.savePhoto(await createPagePhoto());

  await phone.restartApp();

  expect([...phone.device.files.contents.keys()]).toEqual([path]);
});

test('the queue is encrypted with a key from the keychain', async () => {
  const { storage, keychain } = (await UploadPhone.start(backend)).device;

  expect([...keychain.secrets.values()]).toContain(storage.stores.get('uploads')?.encryptionKey);
});
