import type { ScreenLoaders } from '../../navigation/types';
import { VaultAddScreen } from './VaultAddScreen';
import { VaultScreen } from './VaultScreen';

export type VaultRoutes = { Vault: undefined; VaultAdd: undefined };

export const vaultScreens: ScreenLoaders<VaultRoutes> = {
  Vault: () => VaultScreen,
  VaultAdd: () => VaultAddScreen,
};
