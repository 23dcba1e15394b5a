import type { ScreenLoaders } from '../../navigation/types';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens: ScreenLoaders<SettingsRoutes> = { Settings: () => SettingsScreen };
