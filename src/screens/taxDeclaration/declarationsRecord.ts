import type { TaxDeclarationRecord } from '@bluewren/contract/taxDeclarations';
import { defineRecord, type RecordDefinition } from '../../services/records/recordDefinition';

export const declarationsRecord: RecordDefinition<TaxDeclarationRecord> =
  defineRecord('/tax-declarations');
