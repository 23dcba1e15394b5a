import type { ScreenLoaders } from '../../navigation/types';

export type MessagesRoutes = Record<never, never>;

export const messagesScreens = {} as ScreenLoaders<MessagesRoutes>;
