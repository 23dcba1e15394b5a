import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../core';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // NetInfo polls a Google address by default. The connectivity service probes /health instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected)),
  };
}
