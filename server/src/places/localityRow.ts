import type { Locality } from '@bluewren/contract/places';
import { createTextSchema, normalizeDigits } from '@bluewren/contract/text';
import { parsePostcode, parseState } from './addressParts';
import type { ColumnIndexes, LocalityColumn } from './localityColumns';
import { createNameKey } from './nameKeys';

const REPLACEMENT_CHARACTER = '\ufffd';
const MAX_NAME_LENGTH = 60;
const nameSchema = createTextSchema(MAX_NAME_LENGTH);

function parseName(text: string): string | undefined {
  const { value: name, error } = nameSchema.validate(text.replace(/\s+/g, ' '));
  return error || createNameKey(name) === '' ? undefined : name;
}

/** Degrees never reach 1,000, so a comma can only be a decimal separator. */
function parseDegrees(text: string, minimum: number, maximum: number): number | undefined {
  const degrees = Number(normalizeDigits(text).replace(/[−–]/, '-').replace(',', '.'));
  return degrees >= minimum && degrees <= maximum ? degrees : undefined;
}

/** Converts one CSV row. Throws an error that names the first invalid column and its value. */
export function parseLocalityRow(cells: string[], columnIndexes: ColumnIndexes): Locality {
  function readCell<Value>(
    column: LocalityColumn,
    expectedFormat: string,
    parseText: (text: string) => Value | undefined,
  ): Value {
    const text = cells[columnIndexes[column]]?.trim();
    if (!text) {
      throw new Error(`${column} is empty`);
    }
    if (text.includes(REPLACEMENT_CHARACTER)) {
      throw new Error(`${column} ${JSON.stringify(text)} is not UTF-8; save the file as CSV UTF-8`);
    }
    const value = parseText(text);
    if (value === undefined) {
      throw new Error(`${column} ${JSON.stringify(text.slice(0, 100))} is not ${expectedFormat}`);
    }
    return value;
  }

  function readDegrees(column: LocalityColumn, minimum: number, maximum: number): number {
    const expectedFormat = `an Australian ${column} in decimal degrees, from ${minimum} to ${maximum}`;
    return readCell(column, expectedFormat, (text) => parseDegrees(text, minimum, maximum));
  }

  return {
    postcode: readCell('postcode', '3 or 4 digits', parsePostcode),
    name: readCell('locality', `a name of up to ${MAX_NAME_LENGTH} visible characters`, parseName),
    state: readCell('state', 'an Australian state or territory, such as NSW', parseState),
    // The ranges include the external territories, which have postcodes too.
    lat: readDegrees('latitude', -70, -9),
    lng: readDegrees('longitude', 60, 169),
  };
}
