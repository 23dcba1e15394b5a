import type { ScreenLoaders } from '../../navigation/types';
import { TaxDeclarationScreen } from './TaxDeclarationScreen';

export type TaxDeclarationRoutes = { TaxDeclaration: undefined };

export const taxDeclarationScreens: ScreenLoaders<TaxDeclarationRoutes> = {
  TaxDeclaration: () => TaxDeclarationScreen,
};
