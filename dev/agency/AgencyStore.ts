import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import type { Family } from './family';

function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function writeJsonFile(filePath: string, value: unknown): void {
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
  renameSync(`${filePath}.tmp`, filePath);
}

/** The stand-in agency's state, kept as JSON files in `stateDirectory`. */
export class AgencyStore {
  private readonly familiesByCrn = new Map<string, Family>();
  private readonly familyDirectory: string;

  constructor(readonly stateDirectory: string) {
    this.familyDirectory = path.join(stateDirectory, 'families');
    mkdirSync(this.familyDirectory, { recursive: true });
    for (const fileName of readdirSync(this.familyDirectory)) {
      if (fileName.endsWith('.json')) {
        const family = readJsonFile<Family>(path.join(this.familyDirectory, fileName));
        this.familiesByCrn.set(family.crn, family);
      }
    }
  }

  findFamily(crn: string): Family | undefined {
    return this.familiesByCrn.get(crn);
  }

  listFamilies(): Family[] {
    return [...this.familiesByCrn.values()];
  }

  saveFamily(family: Family): void {
    this.familiesByCrn.set(family.crn, family);
    writeJsonFile(path.join(this.familyDirectory, `${family.crn}.json`), family);
  }

  /** Reads a record that belongs to no family, such as the list of places. */
  findSharedRecord<Value>(name: string): Value | undefined {
    const filePath = path.join(this.stateDirectory, `${name}.json`);
    return existsSync(filePath) ? readJsonFile<Value>(filePath) : undefined;
  }

  saveSharedRecord(name: string, value: unknown): void {
    writeJsonFile(path.join(this.stateDirectory, `${name}.json`), value);
  }
}
