import type { ConcessionCard } from '@bluewren/contract/concessionCards';
import type { RecordList } from '@bluewren/contract/records';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';

export const concessionCardsRecord: RecordDefinition<RecordList<ConcessionCard>> =
  defineRecord('/cards');
