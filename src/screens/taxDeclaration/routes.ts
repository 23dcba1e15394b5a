import type { ScreenLoaders } from '../../navigation/types';

export type TaxDeclarationRoutes = { TaxDeclaration: undefined };

export const taxDeclarationScreens = {} as ScreenLoaders<TaxDeclarationRoutes>;
