import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../security';

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => trigger(kind === 'error' ? 'notificationError' : 'impactLight'),
};
