import type { Letter } from '@bluewren/contract/letters';
import type { ScreenLoaders } from '../../navigation/types';
import { LetterScreen } from './LetterScreen';

export type LettersRoutes = { Letter: { letter: Letter } };

export const lettersScreens: ScreenLoaders<LettersRoutes> = { Letter: () => LetterScreen };
