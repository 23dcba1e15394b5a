import { createStore } from 'zustand/vanilla';
import { version } from '../../../package.json';
import type { CoreCapabilities, LayoutDirection } from '../../../src/device/core';
import {
  clockOffsetSetting,
  fontScaleSetting,
  openLinkCommand,
  systemLanguageSetting,
} from '../controls/phoneSettings';
import { browserDatePicker } from './datePicker';
import { browserNetworkMonitor } from './network';
import { browserStorage } from './storage';

export const layoutDirectionStore = createStore<LayoutDirection>(() => 'ltr');

export function createCoreCapabilities(): CoreCapabilities {
  return {
    storage: browserStorage,
    clock: { getTime: () => new Date(Date.now() + clockOffsetSetting.getValue()) },
    network: browserNetworkMonitor,
    links: {
      getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
      subscribe: openLinkCommand.subscribe,
      openUrl: async (url) => window.alert(`A phone would open ${url}`),
      openAppSettings: async () =>
        window.alert('A phone would open its settings. Use Permissions in the dev menu.'),
    },
    system: {
      getDeviceName: () => 'Browser preview',
      getAppVersion: () => version,
      getFontScale: fontScaleSetting.getValue,
      getLanguageCodes: () => [systemLanguageSetting.getValue()],
      subscribeToLanguages: systemLanguageSetting.subscribe,
      setLayoutDirection: (direction) => layoutDirectionStore.setState(direction),
      copyText: (text) => void navigator.clipboard.writeText(text),
    },
    datePicker: browserDatePicker,
  };
}
