import type { ScreenLoaders } from '../../navigation/types';

export type VaultRoutes = { Vault: undefined };

export const vaultScreens = {} as ScreenLoaders<VaultRoutes>;
