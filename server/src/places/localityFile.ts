import type { Locality } from '@bluewren/contract/places';
import { parse, type Options } from 'csv-parse/sync';
import { findColumnIndexes, LOCALITY_COLUMNS, listMissingColumns } from './localityColumns';
import { parseLocalityRow } from './localityRow';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_REPORTED_ROW_COUNT = 10;

const csvOptions: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function isHeaderRow(cells: string[]): boolean {
  return listMissingColumns(cells).length === 0;
}

/** Returns the delimiter that splits one of the first rows into all of the required headings. */
function findDelimiter(csvText: string): string {
  let fewestMissingColumns: readonly string[] = LOCALITY_COLUMNS;
  for (const delimiter of DELIMITERS) {
    const options = { ...csvOptions, delimiter, quote: false, to: MAX_HEADER_ROW_NUMBER };
    for (const missingColumns of parse(csvText, options).map(listMissingColumns)) {
      if (missingColumns.length === 0) {
        return delimiter;
      }
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }
  throw new Error(
    `The header row has no column for ${fewestMissingColumns.join(', ')}. The file must be UTF-8 CSV with the columns ${LOCALITY_COLUMNS.join(', ')}.`,
  );
}

/** An unquoted delimiter inside a value shifts the cells after it into the wrong columns. */
function assertCellCount(cells: string[], columnCount: number): void {
  if (cells.slice(columnCount).join('').trim() !== '') {
    throw new Error(`it has ${cells.length} cells, but the header row has ${columnCount}`);
  }
}

function formatRowErrors(rowErrors: string[]): string {
  const lines = rowErrors.slice(0, MAX_REPORTED_ROW_COUNT);
  if (rowErrors.length > lines.length) {
    lines.push(`${rowErrors.length} rows are invalid in total.`);
  }
  return lines.join('\n');
}

/** Parses a postcode file. If any row is invalid, throws an error that names rows and causes. */
export function parseLocalityFile(csvText: string): Locality[] {
  const rows = parse(csvText, { ...csvOptions, delimiter: findDelimiter(csvText) });
  const headerIndex = rows.findIndex(isHeaderRow);
  const headerCells = rows[headerIndex] ?? [];
  const columnIndexes = findColumnIndexes(headerCells);

  const localities: Locality[] = [];
  const rowErrors: string[] = [];
  for (const [rowIndex, cells] of rows.entries()) {
    const rowText = cells.join('').trim();
    const isRepeatedHeader = rowText === headerCells.join('').trim();
    if (rowIndex <= headerIndex || rowText === '' || isRepeatedHeader) {
      continue;
    }
    try {
      assertCellCount(cells, headerCells.length);
      localities.push(parseLocalityRow(cells, columnIndexes));
    } catch (error) {
      rowErrors.push(`Row ${rowIndex + 1}: ${(error as Error).message}.`);
    }
  }
  if (rowErrors.length > 0) {
    throw new Error(formatRowErrors(rowErrors));
  }
  if (localities.length === 0) {
    throw new Error('The file has no rows below its header row.');
  }
  return localities;
}
