import type { Database } from '@bluewren/server/database/connection';
import {
  hasImportedLocalities,
  replaceImportedLocalities,
} from '@bluewren/server/places/localityStore';
import { sampleLocalities } from './agency/places/sampleLocalities';

/** Imports a small sample that covers every state, unless localities are already imported. */
export async function seedLocalities(database: Database): Promise<void> {
  if (!(await hasImportedLocalities(database))) {
    await replaceImportedLocalities(database, sampleLocalities);
  }
}
