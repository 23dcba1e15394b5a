import { expect, test } from 'vitest';
import { createTestDevice } from '../../../test/support/device/createTestDevice';
import { openDeviceStore } from './deviceStore';

test('stamps a new store with the format version', () => {
  expect(openDeviceStore(createTestDevice().storage).readValue('formatVersion')).toBe(1);
});

test('keeps the format version of an existing store', () => {
  const { storage } = createTestDevice();
  storage.openStore('device').set('formatVersion', '2');

  expect(openDeviceStore(storage).readValue('formatVersion')).toBe(2);
});
