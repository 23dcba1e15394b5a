import type { Place } from '@bluewren/contract/places';
import { sampleLocalities, serviceCentreLocalities, type SampleLocality } from './sampleLocalities';

const STREETS = ['Wattle Street', 'Banksia Road', 'Station Parade', 'Myrtle Avenue', 'Market Lane'];
const TRADING_NAMES = [
  'Kookaburra',
  'Ironbark',
  'Rosella',
  'Saltbush',
  'Brolga',
  'Waratah',
  'Bilby',
];

const merchantTypes = [
  { category: 'Groceries', trade: 'Supermarket', hours: 'Every day, 7 am to 9 pm' },
  { category: 'Pharmacy', trade: 'Chemist', hours: 'Monday to Saturday, 8 am to 6 pm' },
  { category: 'Fuel', trade: 'Service Station', hours: 'Open 24 hours' },
  { category: 'Clothing', trade: 'Kidswear', hours: 'Monday to Saturday, 9 am to 5 pm' },
  { category: 'Groceries', trade: 'Fruit Market', hours: null },
  { category: 'School supplies', trade: 'Books', hours: 'Monday to Friday, 9 am to 5:30 pm' },
];

const GOLDEN_ANGLE_RADIANS = 2.4;

function createAddress(index: number): string {
  return `${((index * 37) % 180) + 2} ${STREETS[index % STREETS.length]}`;
}

function createServiceCentre({ name, ...locality }: SampleLocality, index: number): Place {
  return {
    ...locality,
    id: `centre-${index}`,
    kind: 'serviceCentre',
    name: `${name} Service Centre`,
    address: createAddress(index),
    suburb: name,
    category: null,
    hours: 'Monday to Friday, 8:30 am to 4:30 pm',
  };
}

/** One merchant of each type, on a spiral around the centre of the locality. */
function createMerchants(locality: SampleLocality, localityIndex: number): Place[] {
  return merchantTypes.map(({ category, trade, hours }, typeIndex) => {
    const index = localityIndex * merchantTypes.length + typeIndex;
    const angle = index * GOLDEN_ANGLE_RADIANS;
    const radiusDegrees = 0.002 + 0.0008 * typeIndex;
    return {
      id: `merchant-${index}`,
      kind: 'merchant',
      name: `${TRADING_NAMES[index % TRADING_NAMES.length]} ${trade}`,
      address: createAddress(index),
      suburb: locality.name,
      state: locality.state,
      postcode: locality.postcode,
      category,
      hours,
      lat: Number((locality.lat + radiusDegrees * Math.sin(angle)).toFixed(4)),
      lng: Number((locality.lng + radiusDegrees * Math.cos(angle)).toFixed(4)),
    };
  });
}

/** Fictional offices and shops in real localities. */
export const samplePlaces: Place[] = [
  ...serviceCentreLocalities.map(createServiceCentre),
  ...sampleLocalities.flatMap(createMerchants),
];
