import type { Coordinates } from '@bluewren/contract/places';

export interface SampleLocality extends Coordinates {
  name: string;
  state: string;
  postcode: string;
}

type Row = [name: string, state: string, postcode: string, lat: number, lng: number];

function createLocalities(rows: Row[]): SampleLocality[] {
  return rows.map(([name, state, postcode, lat, lng]) => ({ name, state, postcode, lat, lng }));
}

export const serviceCentreLocalities: SampleLocality[] = createLocalities([
  ['Braddon', 'ACT', '2612', -35.271, 149.136],
  ['Belconnen', 'ACT', '2617', -35.238, 149.066],
  ['Phillip', 'ACT', '2606', -35.346, 149.087],
  ['Darlinghurst', 'NSW', '2010', -33.879, 151.22],
  ['Redfern', 'NSW', '2016', -33.893, 151.204],
  ['Leichhardt', 'NSW', '2040', -33.884, 151.157],
  ['Bondi Junction', 'NSW', '2022', -33.893, 151.25],
  ['North Sydney', 'NSW', '2060', -33.839, 151.207],
  ['Marrickville', 'NSW', '2204', -33.911, 151.155],
  ['Bankstown', 'NSW', '2200', -33.917, 151.034],
  ['Parramatta', 'NSW', '2150', -33.815, 151.003],
  ['Cabramatta', 'NSW', '2166', -33.895, 150.936],
  ['Blacktown', 'NSW', '2148', -33.771, 150.906],
  ['Mount Druitt', 'NSW', '2770', -33.768, 150.82],
  ['Newcastle', 'NSW', '2300', -32.928, 151.772],
  ['Dubbo', 'NSW', '2830', -32.247, 148.604],
  ['Casuarina', 'NT', '0810', -12.374, 130.882],
  ['Katherine', 'NT', '0850', -14.465, 132.264],
  ['Alice Springs', 'NT', '0870', -23.698, 133.881],
  ['Fortitude Valley', 'QLD', '4006', -27.457, 153.034],
  ['Woodridge', 'QLD', '4114', -27.633, 153.109],
  ['Ipswich', 'QLD', '4305', -27.615, 152.76],
  ['Townsville', 'QLD', '4810', -19.26, 146.814],
  ['Cairns', 'QLD', '4870', -16.922, 145.77],
  ['Torrensville', 'SA', '5031', -34.92, 138.562],
  ['Elizabeth', 'SA', '5112', -34.719, 138.67],
  ['Port Augusta', 'SA', '5700', -32.493, 137.768],
  ['Hobart', 'TAS', '7000', -42.882, 147.325],
  ['Launceston', 'TAS', '7250', -41.438, 147.138],
  ['Richmond', 'VIC', '3121', -37.819, 145.001],
  ['Footscray', 'VIC', '3011', -37.8, 144.9],
  ['Broadmeadows', 'VIC', '3047', -37.682, 144.92],
  ['Dandenong', 'VIC', '3175', -37.987, 145.214],
  ['Shepparton', 'VIC', '3630', -36.381, 145.4],
  ['Victoria Park', 'WA', '6100', -31.975, 115.897],
  ['Fremantle', 'WA', '6160', -32.054, 115.75],
  ['Midland', 'WA', '6056', -31.889, 116.01],
  ['Broome', 'WA', '6725', -17.957, 122.235],
]);

export const sampleLocalities: SampleLocality[] = [
  ...serviceCentreLocalities,
  ...createLocalities([
    ['Canberra', 'ACT', '2601', -35.281, 149.129],
    ['O’Connor', 'ACT', '2602', -35.257, 149.118],
    ['Sydney', 'NSW', '2000', -33.868, 151.207],
    ['Haymarket', 'NSW', '2000', -33.88, 151.204],
    ['Richmond', 'NSW', '2753', -33.599, 150.752],
    ['Darwin', 'NT', '0800', -12.462, 130.842],
    ['Brisbane', 'QLD', '4000', -27.469, 153.025],
    ['Richmond', 'QLD', '4822', -20.731, 143.143],
    ['Adelaide', 'SA', '5000', -34.928, 138.6],
    ['Richmond', 'TAS', '7025', -42.735, 147.438],
    ['Melbourne', 'VIC', '3000', -37.814, 144.963],
    ['Perth', 'WA', '6000', -31.952, 115.86],
  ]),
];
