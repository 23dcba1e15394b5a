import type { ScreenLoaders } from '../../navigation/types';

export type AdvanceRoutes = { Advance: undefined };

export const advanceScreens = {} as ScreenLoaders<AdvanceRoutes>;
