import type { ScreenLoaders } from '../../navigation/types';

export type BirthProofRoutes = { BirthProof: undefined };

export const birthProofScreens = {} as ScreenLoaders<BirthProofRoutes>;
