import type { PersonalDetails } from '@bluewren/contract/details/personalDetails';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';

export const detailsRecord: RecordDefinition<PersonalDetails> = defineRecord('/details');
