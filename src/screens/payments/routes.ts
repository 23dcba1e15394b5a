import type { CalendarDate } from '@bluewren/contract/dates';
import type { ScreenLoaders } from '../../navigation/types';
import { PaymentDayScreen } from './PaymentDayScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';

export type PaymentsRoutes = {
  PaymentDay: { date: CalendarDate };
  PaymentDetail: { paymentId: string };
};

export const paymentsScreens: ScreenLoaders<PaymentsRoutes> = {
  PaymentDay: () => PaymentDayScreen,
  PaymentDetail: () => PaymentDetailScreen,
};
