import type { ScreenLoaders } from '../../navigation/types';
import { ChangeReportScreen } from './ChangeReportScreen';

export type ChangeReportRoutes = { ChangeReport: undefined };

export const changeReportScreens: ScreenLoaders<ChangeReportRoutes> = {
  ChangeReport: () => ChangeReportScreen,
};
