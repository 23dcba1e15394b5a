import type { ScreenLoaders } from '../../navigation/types';

export type UploadsRoutes = { Uploads: undefined };

export const uploadsScreens = {} as ScreenLoaders<UploadsRoutes>;
