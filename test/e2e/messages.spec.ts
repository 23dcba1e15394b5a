import { sendAgencyMessage } from '../support/agencyMessages';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('Home shows the most pressing reminder, which opens its linked screen', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  const reminder = phone.getButton(/^Check your income estimate\s*Due \d+ \w+/);
  await reminder.waitFor();
  await checkScreen(page, 'home-reminder');

  await reminder.click();

  await expect(phone.getHeading(/income estimate/i)).toBeVisible();
});

test('reading one message lowers the unread count by one', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Messages, 2 unread');
  await phone.getText('Watch out for scam texts').waitFor();
  await checkScreen(page, 'messages');

  await phone.pressButton(/^Watch out for scam texts/);
  await phone.getHeading('Watch out for scam texts').waitFor();
  await phone.pressButton('Back');

  await expect(phone.getTab('Messages, 1 unread')).toBeVisible();
});

test('a long message with a link can be read whole', async ({ page, phone }) => {
  await phone.signInNewFamily('long', { payments: [] });
  await phone.pressButton(/^Messages/);
  await phone.getText('Read the whole message').scrollIntoViewIfNeeded();
  await checkScreen(page, 'messages-long');

  await phone.pressButton(/^Read the whole message/);

  await expect(phone.getText(/signed by your landlord\.$/)).toBeVisible();
  await checkScreen(page, 'message');
});

test('a message read offline stays read, and reaches the server on reconnection', async ({
  phone,
  backend,
}) => {
  const { api } = await backend.registerDevice(await phone.signInNewFamily());
  await phone.pressButton('Messages, 2 unread');
  await phone.getText('Watch out for scam texts').waitFor();
  await phone.setAirplaneMode(true);
  await phone.pressButton(/^Watch out for scam texts/);
  await phone.restartAndUnlock();
  await expect(phone.getButton('Messages, 1 unread')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect.poll(async () => (await api.get('/home')).body.unreadMessageCount).toBe(1);
});

test('a family with no messages sees the empty state', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');

  await phone.pressButton('Messages');

  await expect(phone.getHeading('No messages')).toBeVisible();
  await checkScreen(page, 'messages-empty');
});

test('markup in a message stays text', async ({ phone, backend }) => {
  const login = await backend.createFamily('empty');
  await sendAgencyMessage(backend, login.crn, { title: '<b>{{title}}</b>' });
  await phone.completeSetup(login);

  await phone.pressButton(/^Messages/);

  await expect(phone.getText('<b>{{title}}</b>')).toBeVisible();
});
