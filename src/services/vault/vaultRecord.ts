import type { VaultItem, VaultList } from '@bluewren/contract/vault';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';
import { updateSavedRecord } from '../records/updateSavedRecord';
import type { Account } from '../session/account';

export const vaultRecord: RecordDefinition<VaultList> = defineRecord('/vault');

export function updateVaultItems(
  account: Account,
  updateItems: (items: VaultItem[]) => VaultItem[],
): Promise<void> {
  return updateSavedRecord(account, vaultRecord, ({ items }) => ({ items: updateItems(items) }));
}
