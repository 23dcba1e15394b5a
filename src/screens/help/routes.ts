import type { ScreenLoaders } from '../../navigation/types';
import { ConnectionCheckScreen } from './ConnectionCheckScreen';
import { HelpScreen } from './HelpScreen';
import type { TopicId } from './topics';

export type HelpRoutes = {
  Help: { topicId?: TopicId } | undefined;
  ConnectionCheck: undefined;
};

export const helpScreens: ScreenLoaders<HelpRoutes> = {
  Help: () => HelpScreen,
  ConnectionCheck: () => ConnectionCheckScreen,
};
