import type { ChildCareRecord } from '@bluewren/contract/childCare';
import type { ScreenLoaders } from '../../navigation/types';
import { ChildCareClaimScreen } from './ChildCareClaimScreen';
import { ChildCareScreen } from './ChildCareScreen';

export type ChildCareRoutes = { ChildCare: undefined; ChildCareClaim: { care: ChildCareRecord } };

export const childCareScreens: ScreenLoaders<ChildCareRoutes> = {
  ChildCare: () => ChildCareScreen,
  ChildCareClaim: () => ChildCareClaimScreen,
};
