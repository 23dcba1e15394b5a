import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendAgencyMessage } from '../../../test/support/agencyMessages';
import { backend, renderFeature } from '../../../test/support/renderApp';
import type { TestDevice } from '../../../test/support/device/createTestDevice';
import type { NotificationPermission } from '../../device/push';

const longBody = `${'Send us every page of your lease. '.repeat(10)}This is the last sentence.`;

function withMessage(fields: object) {
  const message = { id: 'm1', title: 'Your lease', body: longBody, sentAt: '2027-01-05T12:00:00Z' };
  return { records: { messages: [{ ...message, ...fields }] } };
}

async function changePermission(device: TestDevice, permission: NotificationPermission) {
  await act(async () => device.lifecycle.emit('background'));
  device.notifications.permission = permission;
  await act(async () => device.lifecycle.emit('active'));
}

test('opens the linked screen when a message is pressed', async () => {
  await renderFeature('messages', 'empty', withMessage({ link: 'settings' }));

  fireEvent.press(await screen.findByText('Your lease'));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('shows the whole text of a long message that has a link', async () => {
  await renderFeature('messages', 'empty', withMessage({ link: 'settings' }));

  fireEvent.press(await screen.findByText('Read the whole message'));

  expect(await screen.findByText(longBody)).toBeOnTheScreen();
});

test('opens the message itself, and no outside address, when its link is a URL', async () => {
  const { device } = await renderFeature(
    'messages',
    'empty',
    withMessage({ link: 'https://example.com/settings' }),
  );

  fireEvent.press(await screen.findByText('Your lease'));

  expect(await screen.findByRole('heading', { name: 'Your lease' })).toBeOnTheScreen();
  expect(device.links.openedUrls).toEqual([]);
});

test('marks all messages as read', async () => {
  await renderFeature('messages');

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryAllByText('Unread')).toEqual([]));
});

test('says so when a linked message is not in the inbox', async () => {
  const { device } = await renderFeature('home', 'empty');

  await act(async () => device.links.emit('bluewren://messages/withdrawn'));

  expect(await screen.findByText('This message is not in your Inbox')).toBeOnTheScreen();
});

test('shows a new reminder on Home once a poll reports it', async () => {
  const { crn, device } = await renderFeature('home', 'empty');
  await screen.findByText('Jo');
  await sendAgencyMessage(backend, crn, { dueDate: '2099-07-01' });

  await act(() => device.backgroundFetch.runTask());

  expect(await screen.findByText('Due 1 July')).toBeOnTheScreen();
});

test('requests the permission when the switch is turned on', async () => {
  const { device } = await renderFeature('settings', 'empty');
  await changePermission(device, 'requestable');

  fireEvent(
    await screen.findByRole('switch', { name: 'Notifications', checked: false }),
    'valueChange',
    true,
  );

  await waitFor(() => expect(device.notifications.permission).toBe('granted'));
});

test('offers the phone’s settings after the prompt is refused on Android', async () => {
  const { device } = await renderFeature('settings', 'empty');
  device.notifications.promptResult = 'requestable';
  await changePermission(device, 'requestable');
  fireEvent(
    await screen.findByRole('switch', { name: 'Notifications', checked: false }),
    'valueChange',
    true,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(device.links.openedUrls).toEqual(['app-settings:']);
});

test('withdraws the offer on Home, without a prompt, when it is declined', async () => {
  const { device } = await renderFeature('home', 'empty');
  await changePermission(device, 'requestable');

  fireEvent.press(await screen.findByRole('button', { name: 'No thanks' }));

  await waitFor(() => expect(screen.queryByText('Don’t miss a due date')).toBeNull());
  expect(device.notifications.permission).toBe('requestable');
});
