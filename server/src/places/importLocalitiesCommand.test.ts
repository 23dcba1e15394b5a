import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createLocality } from '../../../test/support/placeFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { replaceImportedLocalities } from './localityStore';

const backend = await startSuiteBackend();
const { api } = await backend.registerFamily('empty');
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'bluewren-localities-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

const VALID_CSV = '\ufeffpostcode,locality,state,latitude,longitude\n7469,Zeehan,TAS,-41.9,145.3\n';

/** Runs the command on `csvText`, over an earlier import that holds only Bourke. */
async function runImport(csvText: string) {
  const previousImport = [createLocality('Bourke NSW 2840', -30.1, 145.9)];
  await replaceImportedLocalities(backend.server.database, previousImport);
  const filePath = path.join(inputDirectory, 'post codes.csv');
  writeFileSync(filePath, csvText);
  return spawnSync('npm', ['run', '--silent', 'import:localities', '--', filePath], {
    env: { ...process.env, DATABASE_URL: backend.environment.DATABASE_URL },
    encoding: 'utf8',
  });
}

async function isSearchable(name: string): Promise<boolean> {
  return (await api.get(`/places?kind=serviceCentre&q=${name}`)).body.locality !== null;
}

test('replaces the previous import while the server runs', async () => {
  const result = await runImport(VALID_CSV);

  expect(result).toMatchObject({ status: 0, stdout: 'Localities imported: 1\n' });
  expect(await isSearchable('Zeehan')).toBe(true);
  expect(await isSearchable('Bourke')).toBe(false);
});

test('keeps the previous import when one row is invalid', async () => {
  const result = await runImport(`${VALID_CSV}7468,Strahan,TAS,,145.3\n`);

  expect(result).toMatchObject({
    status: 1,
    stderr: 'Row 3: latitude is empty.\nNothing was imported.\n',
  });
  expect(await isSearchable('Zeehan')).toBe(false);
  expect(await isSearchable('Bourke')).toBe(true);
});
