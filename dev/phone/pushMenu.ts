import { DeviceEventEmitter, DevSettings } from 'react-native';
import type { Device } from '../../src/device/device';
import {
  createLocalPushChannel,
  testLinksByLabel,
  type SubscribeToTestLinks,
} from '../push/localPushChannel';

const TEST_PUSH_EVENT = 'bluewrenTestPush';

const subscribeToMenu: SubscribeToTestLinks = (listener) => {
  const subscription = DeviceEventEmitter.addListener(TEST_PUSH_EVENT, listener);
  return () => subscription.remove();
};

/** Adds test messages to React Native's dev menu, and returns a device that receives them. */
export function addPushMenu(device: Device): Device {
  for (const [label, link] of Object.entries(testLinksByLabel)) {
    DevSettings.addMenuItem(`Test push: ${label}`, () =>
      DeviceEventEmitter.emit(TEST_PUSH_EVENT, link),
    );
  }
  return {
    ...device,
    createPushChannel: (serverChannel) =>
      createLocalPushChannel(device.createPushChannel(serverChannel), subscribeToMenu),
  };
}
