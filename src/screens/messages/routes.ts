import type { ScreenLoaders } from '../../navigation/types';
import { MessageScreen } from './MessageScreen';

export type MessagesRoutes = { Message: { messageId: string } };

export const messagesScreens: ScreenLoaders<MessagesRoutes> = { Message: () => MessageScreen };
