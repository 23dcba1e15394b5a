import type { ScreenLoaders } from '../../navigation/types';

export type LettersRoutes = Record<never, never>;

export const lettersScreens = {} as ScreenLoaders<LettersRoutes>;
