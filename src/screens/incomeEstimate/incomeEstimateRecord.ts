import type { IncomeEstimateRecord } from '@bluewren/contract/incomeEstimates';
import { defineRecord, type RecordDefinition } from '../../services/records/recordDefinition';

export const incomeEstimateRecord: RecordDefinition<IncomeEstimateRecord> =
  defineRecord('/income-estimates');
