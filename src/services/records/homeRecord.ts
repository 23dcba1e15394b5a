import type { HomeSummary } from '@bluewren/contract/home';
import { defineRecord, type RecordDefinition } from './recordDefinition';

export const homeRecord: RecordDefinition<HomeSummary> = defineRecord('/home');
