import type { NetworkMonitor } from '../../../src/device/core';
import { airplaneModeSetting } from '../controls/phoneSettings';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => {
      const isAirplaneMode = airplaneModeSetting.getValue();
      // The preview's proxy drops every API request that carries this cookie.
      document.cookie = `airplaneMode=${isAirplaneMode}; path=/`;
      listener(navigator.onLine && !isAirplaneMode);
    };
    const unsubscribeSetting = airplaneModeSetting.subscribe(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeSetting();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
