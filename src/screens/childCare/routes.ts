import type { ScreenLoaders } from '../../navigation/types';

export type ChildCareRoutes = { ChildCare: undefined };

export const childCareScreens = {} as ScreenLoaders<ChildCareRoutes>;
