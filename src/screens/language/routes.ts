import type { ScreenLoaders } from '../../navigation/types';
import { LanguageScreen } from './LanguageScreen';

export type LanguageRoutes = { Language: undefined };

export const languageScreens: ScreenLoaders<LanguageRoutes> = { Language: () => LanguageScreen };
