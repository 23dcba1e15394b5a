import type { Place } from '@bluewren/contract/places';
import { expect, test } from 'vitest';
import { samplePlaces } from '../../../dev/agency/places/samplePlaces';
import { createPlace } from '../../../test/support/placeFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { getDistanceKm } from './geometry';
import { replaceImportedLocalities } from './localityStore';

const logLines: string[] = [];
const backend = await startSuiteBackend({
  environment: { LOG_LEVEL: 'info' },
  skipsLocalitySeed: true,
  logDestination: { write: (line) => logLines.push(line) },
});
const { api } = await backend.registerFamily('empty');

const SYDNEY_POSITION = 'lat=-33.87&lng=151.21';
const redfern = createPlace('Redfern NSW 2016', -33.893, 151.204);

function setPlaces(items: unknown[]) {
  return backend.agencyApi.put('/control/places', { items });
}

async function findIds(query: string): Promise<string[]> {
  return (await api.get(`/places?${query}`)).body.items.map((place: Place) => place.id);
}

function createMerchant(id: string, category: string) {
  return { ...redfern, id, kind: 'merchant', category };
}

test.each([
  { lat: -33.87, lng: 151.21 },
  { lat: -42.88, lng: 147.33 },
  { lat: -10.58, lng: 142.22 },
  { lat: -25.34, lng: 131.04 },
  { lat: -21.93, lng: 114.13 },
])('returns the same 20 places as an exhaustive search from $lat, $lng', async (position) => {
  await setPlaces(samplePlaces);
  const expectedIds = samplePlaces
    .filter((place) => place.kind === 'merchant')
    .sort((first, second) => getDistanceKm(position, first) - getDistanceKm(position, second))
    .slice(0, 20)
    .map((place) => place.id);

  const ids = await findIds(`kind=merchant&lat=${position.lat}&lng=${position.lng}`);

  expect(ids).toEqual(expectedIds);
});

test('reports the great-circle distance', async () => {
  await setPlaces([createPlace('Melbourne VIC 3000', -37.814, 144.963)]);

  const { body } = await api.get(`/places?kind=serviceCentre&${SYDNEY_POSITION}`);

  expect(body.items[0].distanceKm).toBeCloseTo(713.5, 0);
});

test('returns only places of the requested kind', async () => {
  await setPlaces([redfern, createMerchant('shop', 'Fuel')]);

  expect(await findIds(`kind=merchant&${SYDNEY_POSITION}`)).toEqual(['shop']);
});

test.each([SYDNEY_POSITION, 'q=Redfern'])('filters a search for %s by category', async (area) => {
  await setPlaces([createMerchant('pump', 'Fuel'), createMerchant('chemist', 'Pharmacy')]);

  expect(await findIds(`kind=merchant&${area}&category=pharmacy`)).toEqual(['chemist']);
});

test('lists every category, whichever is selected', async () => {
  await setPlaces([createMerchant('chemist', 'Pharmacy'), createMerchant('pump', 'Fuel')]);

  const { body } = await api.get(`/places?kind=merchant&${SYDNEY_POSITION}&category=Fuel`);

  expect(body.categories).toEqual(['Fuel', 'Pharmacy']);
});

test('accepts a place with no suburb, state or postcode', async () => {
  const { suburb, state, postcode, ...minimalPlace } = redfern;
  await setPlaces([minimalPlace]);

  expect(await findIds(`kind=serviceCentre&${SYDNEY_POSITION}`)).toEqual([redfern.id]);
});

test('omits and counts a malformed gateway row', async () => {
  await setPlaces([redfern, { ...redfern, id: 'malformed', lat: 'north' }]);

  const { body } = await api.get(`/places?kind=serviceCentre&${SYDNEY_POSITION}`);

  expect(body).toMatchObject({ items: [{ id: redfern.id }], skippedCount: 1 });
});

test.each([
  ['Redfern', [redfern.id]],
  ['2016', [redfern.id]],
  ['2000', []],
])('with no localities imported, %s finds %j', async (text, expectedIds) => {
  await replaceImportedLocalities(backend.server.database, []);
  await setPlaces([redfern]);

  expect(await findIds(`kind=serviceCentre&q=${text}`)).toEqual(expectedIds);
});

test('warns at start that no localities are imported', () => {
  expect(logLines.join('')).toContain('npm run import:localities');
});

test('logs neither the position nor the search text', async () => {
  await findIds(`kind=serviceCentre&${SYDNEY_POSITION}`);
  await findIds('kind=serviceCentre&q=Redfern');

  expect(logLines.join('')).not.toMatch(/151\.21|Redfern/);
});

test.each([
  ['kind=merchant', 'Enter a suburb or postcode.'],
  ['kind=merchant&q=%20', 'Enter a suburb or postcode.'],
  ['kind=merchant&q=20000', 'A postcode has 4 digits, like 2000.'],
  ['kind=merchant&q=a%00b', 'hidden character'],
  [`kind=merchant&q=${'a'.repeat(81)}`, '80 characters'],
  ['kind=merchant&lat=-33', 'not a valid value'],
  ['kind=merchant&lat=91&lng=0', 'lat:'],
  ['kind=shop&q=2000', 'kind:'],
])('refuses ?%s', async (query, expectedReason) => {
  expect(await api.get(`/places?${query}`)).toMatchObject({
    status: 400,
    body: { reason: expect.stringContaining(expectedReason) },
  });
});

test.each(['lat=28&lng=-43', 'lat=90&lng=180', 'lat=0&lng=0', 'lat=-28&lng=137'])(
  'handles %s, an edge case of the projection',
  async (position) => {
    await setPlaces([redfern]);

    expect(await findIds(`kind=serviceCentre&${position}`)).toEqual([redfern.id]);
  },
);
