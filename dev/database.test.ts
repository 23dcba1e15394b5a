import getPort from 'get-port';
import { expect, test } from 'vitest';
import { ensureDatabase, loadDatabaseUrl } from './database';

test('says to start PostgreSQL when no server listens', async () => {
  const closedPort = await getPort({ host: '127.0.0.1' });

  await expect(
    ensureDatabase(`postgres://role@127.0.0.1:${closedPort}/bluewren_dev`),
  ).rejects.toThrow(/did not answer.*Start PostgreSQL/);
});

test('says how to create the role when PostgreSQL refuses it', async () => {
  const databaseUrl = new URL(loadDatabaseUrl());
  databaseUrl.username = 'missing_role';

  await expect(ensureDatabase(databaseUrl.href)).rejects.toThrow(
    'createuser --createdb --pwprompt missing_role',
  );
});
