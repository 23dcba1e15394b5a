import type { Receipt } from '@bluewren/contract/submissions';
import type { ScreenLoaders } from '../../navigation/types';
import { ReceiptScreen } from './ReceiptScreen';
import { ReceiptsScreen } from './ReceiptsScreen';

export type ReceiptsRoutes = {
  Receipts: undefined;
  /** `isNew` marks the receipt that ends a form. */
  Receipt: { receipt: Receipt; isNew?: boolean };
};

export const receiptsScreens: ScreenLoaders<ReceiptsRoutes> = {
  Receipts: () => ReceiptsScreen,
  Receipt: () => ReceiptScreen,
};
