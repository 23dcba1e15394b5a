import type { IncomeManagement } from '@bluewren/contract/managedAccount';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';

export const managedAccountRecord: RecordDefinition<IncomeManagement> =
  defineRecord('/managed-account');
