import type { AdvanceRecord } from '@bluewren/contract/advances';
import { defineRecord, type RecordDefinition } from '../../services/records/recordDefinition';

export const advanceRecord: RecordDefinition<AdvanceRecord> = defineRecord('/advance');
