import { createNameKey } from './nameKeys';

export const LOCALITY_COLUMNS = ['postcode', 'locality', 'state', 'latitude', 'longitude'] as const;
export type LocalityColumn = (typeof LOCALITY_COLUMNS)[number];

/** The index of each column in a row, or -1 for a missing column. */
export type ColumnIndexes = Record<LocalityColumn, number>;

/** Locates the columns by the headings that public postcode files use, in order of preference. */
export function findColumnIndexes(headerCells: string[]): ColumnIndexes {
  const headingKeys = headerCells.map(createNameKey);
  const findIndex = (...headings: string[]): number =>
    headings.map((heading) => headingKeys.indexOf(heading)).find((index) => index >= 0) ?? -1;
  return {
    postcode: findIndex('postcode', 'postalcode', 'pcode', 'zipcode', 'zip'),
    locality: findIndex('locality', 'localityname', 'suburb', 'place', 'placename', 'town', 'name'),
    state: findIndex('statecode', 'state', 'statename'),
    latitude: findIndex('latitude', 'lat'),
    longitude: findIndex('longitude', 'long', 'lon', 'lng'),
  };
}

export function listMissingColumns(headerCells: string[]): LocalityColumn[] {
  const indexes = findColumnIndexes(headerCells);
  return LOCALITY_COLUMNS.filter((column) => indexes[column] < 0);
}
