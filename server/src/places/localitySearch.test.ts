import { formatLocality, type PlaceSearchResult } from '@bluewren/contract/places';
import { expect, test } from 'vitest';
import { createLocality, createPlace } from '../../../test/support/placeFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { replaceImportedLocalities } from './localityStore';

const backend = await startSuiteBackend();
const { api } = await backend.registerFamily('empty');

await replaceImportedLocalities(backend.server.database, [
  createLocality('Sydney NSW 1001', -33.87, 151.21),
  createLocality('Sydney NSW 2000', -33.87, 151.21),
  createLocality('Haymarket NSW 2000', -33.88, 151.2),
  createLocality('Parramatta NSW 2150', -33.82, 151),
  createLocality('Paramatta SA 5558', -34.04, 137.62),
  createLocality('Woolloomooloo NSW 2011', -33.87, 151.22),
  createLocality('Mount Druitt NSW 2770', -33.77, 150.82),
  createLocality('Mount Victoria NSW 2786', -33.59, 150.26),
  createLocality('O’Connor ACT 2602', -35.26, 149.12),
  createLocality('Richmond NSW 2753', -33.6, 150.75),
  createLocality('Richmond VIC 3121', -37.82, 145),
  createLocality('Richmond QLD 4740', -21.1, 149.1),
  createLocality('Richmond QLD 4822', -20.73, 143.14),
  createLocality('Coorow WA 6515', -29.88, 116.02),
  createLocality('Corowa NSW 2646', -36, 146.39),
  createLocality('St Kilda VIC 3182', -37.86, 144.98),
  createLocality('Point Cook VIC 3030', -37.91, 144.75),
  // As in public data, these three are misplaced by about 170 km, next to Ti Tree.
  createLocality('Alice Springs NT 0870', -22.27, 133.18),
  createLocality('Alice Springs NT 0872', -22.2, 133.14),
  createLocality('Gillen NT 0870', -22.27, 133.18),
]);
await backend.agencyApi.put('/control/places', {
  items: [
    createPlace('Darlinghurst NSW 2010', -33.879, 151.22),
    createPlace('Parramatta NSW 2150', -33.815, 151.003),
    createPlace('Mt Druitt NSW 2770', -33.768, 150.82),
    createPlace('Braddon ACT 2612', -35.271, 149.136),
    createPlace('Richmond VIC 3121', -37.819, 145.001),
    createPlace('Richmond QLD 4822', -20.731, 143.143),
    createPlace('Mackay QLD 4740', -21.142, 149.186),
    createPlace('Alice Springs NT 870', -23.698, 133.881),
    createPlace('Ti Tree NT 872', -22.13, 133.42),
  ],
});

async function searchText(text: string): Promise<PlaceSearchResult> {
  return (await api.get(`/places?kind=serviceCentre&q=${encodeURIComponent(text)}`)).body;
}

test('returns the nearest offices for a postcode that no office has', async () => {
  const { items } = await searchText('2000');

  expect(items.slice(0, 3).map((place) => place.suburb)).toEqual([
    'Darlinghurst',
    'Parramatta',
    'Mt Druitt',
  ]);
});

test.each([
  ['870', 'Alice Springs'],
  ['0870', 'Alice Springs'],
  ['٠٨٧٠', 'Alice Springs'],
  ['２０００', 'Darlinghurst'],
  ['NSW 2000', 'Darlinghurst'],
  ['alice springs', 'Alice Springs'],
  ['Alice Springs NT', 'Alice Springs'],
  ['  ALICE  SPRINGS, N.T. 0870 ', 'Alice Springs'],
  ['Alice Springs, Northern Territory, Australia', 'Alice Springs'],
  ['alice spr', 'Alice Springs'],
  ['Mt Druitt', 'Mt Druitt'],
  ['Mount Druitt', 'Mt Druitt'],
  ['Mount Victoria', 'Mt Druitt'],
  ["o'connor", 'Braddon'],
  ['O Connor', 'Braddon'],
  ['Saint Kilda', 'Richmond'],
  ['Pt Cook', 'Richmond'],
  ['Parramatta', 'Parramatta'],
  ['Paramatta NSW', 'Parramatta'],
  ['Haymakret', 'Darlinghurst'],
  ['Sidney', 'Darlinghurst'],
  ['Wooloomoloo', 'Darlinghurst'],
  ['12 Smith St, Parramatta NSW 2150', 'Parramatta'],
])('%j needs no choice and lists the %s office first', async (text, expectedSuburb) => {
  const { items, localities } = await searchText(text);

  expect({ suburb: items[0]?.suburb, localities }).toEqual({
    suburb: expectedSuburb,
    localities: [],
  });
});

test('ranks Parramatta first for "Paramatta", and also offers the locality of that name', async () => {
  expect(await searchText('Paramatta')).toMatchObject({
    locality: { name: 'Parramatta' },
    localities: [{ name: 'Parramatta' }, { name: 'Paramatta' }],
  });
});

test('lists the office in the postcode of a misplaced suburb before a nearer one', async () => {
  const { items } = await searchText('Gillen');

  expect(items.slice(0, 2)).toMatchObject([
    { suburb: 'Alice Springs', match: 'postcode' },
    { suburb: 'Ti Tree', match: 'distance' },
  ]);
});

test('takes the position of a locality from its places instead of the import', async () => {
  const { locality } = await searchText('Alice Springs');

  expect(locality).toMatchObject({ lat: -23.698, lng: 133.881 });
});

test('labels a locality with its street postcode instead of a PO box postcode', async () => {
  expect((await searchText('Sydney')).locality?.postcode).toBe('2000');
});

test('reads a trailing state as a state, not as the end of a similar name', async () => {
  expect((await searchText('Coorow WA')).locality?.name).toBe('Coorow');
});

test('offers every locality that shares a name', async () => {
  const { localities } = await searchText('Richmond');

  expect(localities.map(formatLocality).sort()).toEqual([
    'Richmond NSW 2753',
    'Richmond QLD 4740',
    'Richmond QLD 4822',
    'Richmond VIC 3121',
  ]);
});

test('resolves the label of each choice to that choice alone', async () => {
  const { localities } = await searchText('Richmond');

  const results = await Promise.all(localities.map(formatLocality).map(searchText));

  expect(results).toMatchObject(localities.map((locality) => ({ locality, localities: [] })));
});

test('does not list the office of a same-named suburb in the same state first', async () => {
  expect((await searchText('Richmond QLD 4740')).items[0]?.suburb).toBe('Mackay');
});

test.each(['Atlantis', '9998', '%', '___', "'; drop table places; --", '悉尼', 'constructor'])(
  'finds nothing for %j',
  async (text) => {
    expect(await searchText(text)).toMatchObject({ items: [], locality: null, localities: [] });
  },
);
