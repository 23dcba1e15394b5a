import type { Debt } from '@bluewren/contract/debts';
import type { RecordList } from '@bluewren/contract/records';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';

export const debtsRecord: RecordDefinition<RecordList<Debt>> = defineRecord('/debts');
