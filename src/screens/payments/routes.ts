import type { ScreenLoaders } from '../../navigation/types';

export type PaymentsRoutes = Record<never, never>;

export const paymentsScreens = {} as ScreenLoaders<PaymentsRoutes>;
