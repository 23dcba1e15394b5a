import { expect, test } from 'vitest';
import { parseLocalityFile } from './localityFile';

const HEADER = 'postcode,locality,state,latitude,longitude';
const ROW = '0870,Alice Springs,NT,-23.7,133.88';

test.each([
  ['plain CSV', `${HEADER}\n${ROW}\n`],
  ['Windows line endings', `${HEADER}\r\n${ROW}\r\n`],
  ['a title and empty rows', `Postcodes, 2027\n\n${HEADER}\n,,,,\n${ROW}\n\n,,,,`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['semicolons and decimal commas', `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted cells', `${HEADER}\n${ROW}`.replace(/[^,\n]+/g, '"$&"')],
  ['padded cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
  ['a postcode without its leading zero', `${HEADER}\n${ROW.slice(1)}`],
  ['a typographic minus sign', `${HEADER}\n${ROW.replace('-', '−')}`],
  ['a state in full', `${HEADER}\n${ROW.replace('NT', 'Northern Territory')}`],
  [
    'other headings, in another order',
    'id,Long,Lat,Suburb,Post Code,State\n7,133.88,-23.7,Alice Springs,0870,nt',
  ],
])('reads a file with %s', (_description, csvText) => {
  expect(parseLocalityFile(csvText)).toEqual([
    { name: 'Alice Springs', state: 'NT', postcode: '0870', lat: -23.7, lng: 133.88 },
  ]);
});

test.each([
  ['20000,Sydney,NSW,-33.9,151.2', 'Row 3: postcode "20000" is not 3 or 4 digits.'],
  ['2000,,NSW,-33.9,151.2', 'Row 3: locality is empty.'],
  ['2000,Syd\u0000ney,NSW,-33.9,151.2', 'Row 3: locality "Syd\\u0000ney" is not a name'],
  ['2602,O\ufffdConnor,ACT,-35.3,149.1', 'is not UTF-8; save the file as CSV UTF-8.'],
  ['2000,Sydney,XYZ,-33.9,151.2', 'Row 3: state "XYZ" is not an Australian state'],
  ['2000,Sydney,NSW,151.2,-33.9', 'Row 3: latitude "151.2" is not an Australian latitude'],
  ['2000,Sydney,NSW,-33,90,151,20', 'Row 3: it has 7 cells, but the header row has 5.'],
  ['2000,Sydney,NSW,-33.9', 'Row 3: longitude is empty.'],
  ['2000,"Sydney,NSW,-33.9,151.2', 'Quote Not Closed'],
])('refuses the row %j', (row, expectedMessage) => {
  expect(() => parseLocalityFile([HEADER, ROW, row].join('\n'))).toThrow(expectedMessage);
});

test('counts title and empty rows in a row number', () => {
  expect(() => parseLocalityFile(`Postcodes\n\n${HEADER}\n\nTotal,1`)).toThrow(/^Row 5: /);
});

test('reports the first 10 invalid rows and the total', () => {
  const csvText = `${HEADER}\n${'x,Sydney,NSW,-33.9,151.2\n'.repeat(25)}`;

  expect(() => parseLocalityFile(csvText)).toThrow(/Row 11: .*\n25 rows are invalid in total\.$/);
});

test('names a missing column', () => {
  expect(() => parseLocalityFile('postcode,locality,state,latitude\n')).toThrow(
    'The header row has no column for longitude.',
  );
});

test('refuses a file with only a header, which would delete every locality', () => {
  expect(() => parseLocalityFile(HEADER)).toThrow('no rows below its header');
});
