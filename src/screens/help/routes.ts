import type { ScreenLoaders } from '../../navigation/types';

export type HelpRoutes = {
  Help: { topicId?: 'findCrn' | 'notRegistered' | 'forgotPassword' | 'paymentMissing' } | undefined;
};

export const helpScreens = {} as ScreenLoaders<HelpRoutes>;
