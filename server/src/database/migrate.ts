import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import { migrationScripts } from './migrations';

/** Applies pending migrations in one transaction, under a lock shared by all server processes. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(migrationScripts)) {
    migrations[name] = {
      async up(transaction): Promise<void> {
        await sql.raw(script).execute(transaction);
      },
    };
  }
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
