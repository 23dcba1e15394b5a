import type { ScreenLoaders } from '../../navigation/types';

export type ReceiptsRoutes = { Receipts: undefined };

export const receiptsScreens = {} as ScreenLoaders<ReceiptsRoutes>;
