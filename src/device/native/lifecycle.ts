import { AppState } from 'react-native';
import type { AppLifecycle } from '../security';

export const nativeLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active' || state === 'background' ? state : 'inactive');
    });
    return () => subscription.remove();
  },
};
