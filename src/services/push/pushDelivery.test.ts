import { setImmediate as flushTasks } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { sendAgencyMessage } from '../../../test/support/agencyMessages';
import type { TestDevice } from '../../../test/support/device/createTestDevice';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import {
  startServices,
  startSignedInServices,
  stopAllServices,
} from '../../../test/support/testServices';
import { setNotificationsEnabled } from './notificationStatus';

const backend = await startSuiteBackend();

afterEach(() => {
  stopAllServices();
  vi.useRealTimers();
});

/** Signs a new family in and waits for its first poll, which registers the push token. */
async function signIn(existingDevice?: TestDevice) {
  const login = await backend.createFamily('empty');
  const phone = await startSignedInServices(backend.serverUrl, login, existingDevice);
  await phone.device.backgroundFetch.runTask();
  return { ...phone, crn: login.crn };
}

async function signInWithNotification() {
  const phone = await signIn();
  const { id } = await sendAgencyMessage(backend, phone.crn, {
    title: 'Jo, you owe $312.00',
    link: 'money-owed',
  });
  await phone.device.backgroundFetch.runTask();
  return { ...phone, pushMessage: { messageId: id, link: 'money-owed' } };
}

test('shows a notification with no amount, name or subject', async () => {
  const { device, pushMessage } = await signInWithNotification();

  expect([...device.notifications.displayed.values()]).toEqual([
    {
      title: 'You have a new message',
      body: 'Open Bluewren to see it.',
      categoryName: 'Messages and reminders',
      message: pushMessage,
    },
  ]);
});

test('shows a notification on a headless launch, before the session has started', async () => {
  const { device, crn } = await signIn();
  stopAllServices();
  const { id } = await sendAgencyMessage(backend, crn);

  void startServices(backend.serverUrl, device);
  await device.backgroundFetch.runTask();

  expect([...device.notifications.displayed.keys()]).toEqual([id]);
});

test('does not repeat a dismissed notification after a restart', async () => {
  const { device } = await signInWithNotification();
  device.notifications.displayed.clear();
  stopAllServices();

  await startServices(backend.serverUrl, device);
  await device.backgroundFetch.runTask();

  expect(device.notifications.displayed.size).toBe(0);
});

test('shows a notification at the next poll when displaying it failed', async () => {
  const { device, crn } = await signIn();
  await sendAgencyMessage(backend, crn);
  vi.spyOn(device.notifications, 'showNotification').mockRejectedValueOnce(
    new Error('Display failed'),
  );
  await device.backgroundFetch.runTask();

  await device.backgroundFetch.runTask();

  expect(device.notifications.displayed.size).toBe(1);
});

test('polls with one request after the session token has expired', async () => {
  const { services, device } = await signIn();
  backend.setClockOffset(60 * 60_000);
  const sendRequest = vi.spyOn(services.http, 'sendRequest');

  await device.backgroundFetch.runTask();

  expect(sendRequest.mock.settledResults).toMatchObject([{ value: { status: 200 } }]);
});

test('polls when the app returns to the foreground', async () => {
  const { device, crn } = await signIn();
  device.lifecycle.emit('background');
  await sendAgencyMessage(backend, crn);

  device.lifecycle.emit('active');

  await expect.poll(() => device.notifications.displayed.size).toBe(1);
});

test('polls every minute in the foreground', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { device, crn } = await signIn();
  await sendAgencyMessage(backend, crn);

  vi.advanceTimersByTime(60_000);

  await expect.poll(() => device.notifications.displayed.size).toBe(1);
});

test('sends no background request while the switch is off', async () => {
  const { services, device } = await signIn();
  await setNotificationsEnabled(services, false);
  const sendRequest = vi.spyOn(services.http, 'sendRequest');

  await device.backgroundFetch.runTask();

  expect(sendRequest).not.toHaveBeenCalled();
});

test('sends no background request while the permission is denied', async () => {
  const { services, device } = await signIn();
  device.notifications.permission = 'denied';
  const sendRequest = vi.spyOn(services.http, 'sendRequest');

  await device.backgroundFetch.runTask();

  expect(sendRequest).not.toHaveBeenCalled();
});

test('registers again when the server no longer has the push token', async () => {
  const { device, crn } = await signIn();
  await backend.server.database.deleteFrom('push_tokens').execute();
  await sendAgencyMessage(backend, crn);
  await device.backgroundFetch.runTask();

  await device.backgroundFetch.runTask();

  expect(device.notifications.displayed.size).toBe(1);
});

test('keeps the tap that launched the app as the pending link', async () => {
  const { device, pushMessage } = await signInWithNotification();
  stopAllServices();

  const launch = startServices(backend.serverUrl, device);
  device.notifications.emitTap(pushMessage);

  const { services } = await launch;
  await expect.poll(() => services.pendingLink.getState().link).toEqual(pushMessage);
});

test('sets the pending link once when a tap is reported twice', async () => {
  const { services, device, pushMessage } = await signInWithNotification();
  const handleLinkChange = vi.fn();
  services.pendingLink.subscribe(handleLinkChange);

  device.notifications.emitTap(pushMessage);
  device.notifications.emitTap(pushMessage);
  await flushTasks();

  expect(handleLinkChange).toHaveBeenCalledTimes(1);
});

test('schedules background fetch only while signed in', async () => {
  const { services, device } = await signIn();
  expect(device.backgroundFetch.isScheduled).toBe(true);

  await services.session.signOut('requested');

  expect(device.backgroundFetch.isScheduled).toBe(false);
});

test('leaves no notification or pending link of A’s after A signs out', async () => {
  const { services, device, pushMessage } = await signInWithNotification();
  device.notifications.emitTap(pushMessage);
  await flushTasks();

  await services.session.signOut('requested');

  expect(device.notifications.displayed.size).toBe(0);
  expect(services.pendingLink.getState().link).toBeNull();
});

test('removes a notification of A’s that appears after A signed out', async () => {
  const { services, device, crn } = await signIn();
  await sendAgencyMessage(backend, crn);
  const { showNotification } = device.notifications;
  const delayedShow = vi
    .spyOn(device.notifications, 'showNotification')
    .mockImplementation(async (notification) => {
      await services.session.signOut('requested');
      await showNotification(notification);
    });

  await device.backgroundFetch.runTask();

  expect(delayedShow).toHaveResolved();
  expect(device.notifications.displayed.size).toBe(0);
});

test('shows B only B’s notification on the phone that A used', async () => {
  const { services, device, crn: previousCrn } = await signIn();
  await services.session.signOut('requested');
  stopAllServices();
  const { crn } = await signIn(device);
  await sendAgencyMessage(backend, previousCrn);
  const { id } = await sendAgencyMessage(backend, crn);

  await device.backgroundFetch.runTask();

  expect([...device.notifications.displayed.keys()]).toEqual([id]);
});

test('ignores a tap on A’s notification once B has signed in', async () => {
  const previousPhone = await signInWithNotification();
  await previousPhone.services.session.signOut('requested');
  stopAllServices();
  const { services, device } = await signIn(previousPhone.device);

  device.notifications.emitTap(previousPhone.pushMessage);
  await flushTasks();

  expect(services.pendingLink.getState().link).toBeNull();
});
