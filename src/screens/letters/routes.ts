import type { ScreenLoaders } from '../../navigation/types';
import { filesScreens, type FilesRoutes } from '../files/routes';

export type LettersRoutes = FilesRoutes;

export const lettersScreens: ScreenLoaders<LettersRoutes> = filesScreens;
