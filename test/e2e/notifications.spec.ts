import type { Page } from '@playwright/test';
import { SAMPLE_PASSWORD, sampleFamilies } from '../../dev/agency/sampleFamilies';
import { sendAgencyMessage } from '../support/agencyMessages';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

const NOTIFICATION_NAME = /^You have a new message/;

async function returnToForeground(phone: PhoneDriver) {
  await phone.sendControl('lifecycle', 'background');
  await phone.sendControl('lifecycle', 'active');
}

/** Reloads the preview wide enough for the dev menu, and returns the locked phone's frame. */
async function openDevMenu(page: Page) {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  const phoneFrame = page.frameLocator('iframe');
  await phoneFrame.getByRole('heading', { name: 'Enter your PIN' }).waitFor();
  return phoneFrame;
}

test('acceptance 11: a push message linking to My details opens PIN login, then My details', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await page.reload();
  await phone.getHeading('Enter your PIN').waitFor();
  await phone.sendControl('testPush', 'my-details');
  await phone.getButton(NOTIFICATION_NAME).waitFor();
  await checkScreen(page, 'notification');

  await phone.pressButton(NOTIFICATION_NAME);
  await expect(phone.getHeading('Enter your PIN')).toBeVisible();
  await expect(phone.getHeading('My details')).toBeHidden();
  await phone.enterPin();

  await expect(phone.getHeading('My details')).toBeVisible();
});

test('an agency reminder that is tapped after a restart opens its screen once', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily();
  await sendAgencyMessage(backend, crn, { link: 'my-details' });
  await phone.sendControl('backgroundFetch');
  await phone.getButton(NOTIFICATION_NAME).waitFor();
  await page.reload();

  await phone.pressButton(NOTIFICATION_NAME);
  await phone.enterPin();
  await expect(phone.getHeading('My details')).toBeVisible();

  await phone.restartAndUnlock();
  await expect(phone.getText('Next payment')).toBeVisible();
});

test('the screen that a notification opens names the message', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily('empty');
  await sendAgencyMessage(backend, crn, { title: 'Rates & dates', link: 'news' });
  await phone.sendControl('backgroundFetch');

  await phone.pressButton(NOTIFICATION_NAME);

  await expect(phone.getText('New in your Inbox: Rates & dates')).toBeVisible();
});

test('a notification whose link names no screen opens the message', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily('empty');
  const { title } = await sendAgencyMessage(backend, crn, { link: 'a-future-screen' });
  await phone.sendControl('backgroundFetch');

  await phone.pressButton(NOTIFICATION_NAME);

  await expect(phone.getHeading(title)).toBeVisible();
});

test('with the permission denied, a message reaches the inbox without a notification', async ({
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily('empty');
  await phone.sendControl('notificationPermission', false);

  await sendAgencyMessage(backend, crn);
  await returnToForeground(phone);

  await expect(phone.getButton('Messages, 1 unread')).toBeVisible();
  await expect(phone.getButton(NOTIFICATION_NAME)).toBeHidden();
});

test('with the switch off, a message reaches the inbox without a notification', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily('empty');
  await phone.pressButton('Settings');
  await page.getByRole('switch', { name: 'Notifications', checked: true }).click();
  await phone.pressButton('Back');

  await sendAgencyMessage(backend, crn);
  await returnToForeground(phone);

  await expect(phone.getButton('Messages, 1 unread')).toBeVisible();
  await expect(phone.getButton(NOTIFICATION_NAME)).toBeHidden();
});

test('Settings says when the phone blocks notifications', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.pressButton('Settings');

  await phone.sendControl('notificationPermission', false);

  await expect(phone.getText('Your phone is blocking notifications')).toBeVisible();
  await checkScreen(page, 'settings-notifications-denied');
});

test('Home offers notifications until the permission has been requested', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await phone.sendControl('notificationPromptPending', true);
  await phone.getButton('Notify me').waitFor();
  await checkScreen(page, 'home-notification-offer');

  await phone.pressButton('Notify me');

  await expect(phone.getButton('Notify me')).toBeHidden();
});

test('the dev menu sends a test push', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  const phoneFrame = await openDevMenu(page);

  await phone.pressButton('My details');

  await expect(phoneFrame.getByRole('button', { name: NOTIFICATION_NAME })).toBeVisible();
});

test('the dev menu sends a reminder from the agency', async ({ page, phone }) => {
  const { crn } = sampleFamilies.managed;
  await phone.completeSetup({ crn, password: SAMPLE_PASSWORD, email: '' });
  const phoneFrame = await openDevMenu(page);
  await page.getByLabel('Message from the agency to').selectOption(crn);

  await phone.pressButton('Send a reminder');

  await expect(phoneFrame.getByRole('button', { name: NOTIFICATION_NAME })).toBeVisible();
});
