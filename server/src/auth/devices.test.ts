import { expect, test } from 'vitest';
import type { TestCustomer } from '../../../test/support/backendClient';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

const listDevices = async ({ api }: TestCustomer) => (await api.get('/devices')).body.items;
const getDeviceId = async (customer: TestCustomer) => (await listDevices(customer))[0].id;
const isSignedIn = async ({ api }: TestCustomer) => (await api.get('/devices')).status === 200;

async function registerTwoDevices() {
  const login = await backend.createFamily('empty');
  return {
    current: await backend.registerDevice(login, 'Galaxy A05'),
    other: await backend.registerDevice(login, 'iPhone 8'),
  };
}

test('lists only the customer’s devices, the current one first', async () => {
  await backend.registerFamily('empty');
  const { current } = await registerTwoDevices();

  expect(await listDevices(current)).toMatchObject([
    { name: 'Galaxy A05', isCurrent: true },
    { name: 'iPhone 8', isCurrent: false },
  ]);
});

test('records a token refresh as a device’s last use', async () => {
  const { current, other } = await registerTwoDevices();
  backend.setClockOffset(10 * 60_000);
  await backend.publicApi.post('/auth/refresh', { refreshToken: other.refreshToken });

  const [, { registeredAt, lastUsedAt }] = await listDevices(current);

  expect(Date.parse(lastUsedAt) - Date.parse(registeredAt)).toBeGreaterThanOrEqual(10 * 60_000);
});

test('signs one device out', async () => {
  const { current, other } = await registerTwoDevices();

  await current.api.delete(`/devices/${await getDeviceId(other)}`);

  expect(await Promise.all([current, other].map(isSignedIn))).toEqual([true, false]);
});

test('signs out the customer’s other devices and no one else’s', async () => {
  const { current, other } = await registerTwoDevices();
  const otherCustomer = await backend.registerFamily('empty');

  await current.api.post('/devices/sign-out-others');

  expect(await Promise.all([current, other, otherCustomer].map(isSignedIn))).toEqual([
    true,
    false,
    true,
  ]);
});

test('responds 404 for another customer’s device', async () => {
  const owner = await backend.registerFamily('empty');
  const otherCustomer = await backend.registerFamily('empty');

  const { status } = await otherCustomer.api.delete(`/devices/${await getDeviceId(owner)}`);

  expect(status).toBe(404);
  expect(await isSignedIn(owner)).toBe(true);
});

test.each(['1', '%00', '(6f1b1c9e-52f5-4c0b-9a55-0d3f8f1560cf)'])(
  'responds 404 for the id %s',
  async (deviceId) => {
    const { api } = await backend.registerFamily('empty');

    expect((await api.delete(`/devices/${deviceId}`)).status).toBe(404);
  },
);
