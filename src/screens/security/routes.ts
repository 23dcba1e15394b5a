import type { ScreenLoaders } from '../../navigation/types';
import { ChangePinScreen } from './ChangePinScreen';
import { DevicesScreen } from './DevicesScreen';
import { SecurityScreen } from './SecurityScreen';

export type SecurityRoutes = { Security: undefined; ChangePin: undefined; Devices: undefined };

export const securityScreens: ScreenLoaders<SecurityRoutes> = {
  Security: () => SecurityScreen,
  ChangePin: () => ChangePinScreen,
  Devices: () => DevicesScreen,
};
