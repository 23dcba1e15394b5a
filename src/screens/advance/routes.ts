import type { ScreenLoaders } from '../../navigation/types';
import { AdvanceScreen } from './AdvanceScreen';

export type AdvanceRoutes = { Advance: undefined };

export const advanceScreens: ScreenLoaders<AdvanceRoutes> = { Advance: () => AdvanceScreen };
