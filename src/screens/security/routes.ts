import type { ScreenLoaders } from '../../navigation/types';

export type SecurityRoutes = { Security: undefined };

export const securityScreens = {} as ScreenLoaders<SecurityRoutes>;
