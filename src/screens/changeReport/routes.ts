import type { ScreenLoaders } from '../../navigation/types';

export type ChangeReportRoutes = { ChangeReport: undefined };

export const changeReportScreens = {} as ScreenLoaders<ChangeReportRoutes>;
