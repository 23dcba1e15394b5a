import type { ScreenLoaders } from '../../navigation/types';
import { BirthProofScreen } from './BirthProofScreen';

export type BirthProofRoutes = { BirthProof: undefined };

export const birthProofScreens: ScreenLoaders<BirthProofRoutes> = {
  BirthProof: () => BirthProofScreen,
};
