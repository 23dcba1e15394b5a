import type { ChildCareOverview } from '@bluewren/contract/childCare';
import { defineRecord, type RecordDefinition } from '../../services/records/recordDefinition';

export const childCareRecord: RecordDefinition<ChildCareOverview> = defineRecord('/child-care');
