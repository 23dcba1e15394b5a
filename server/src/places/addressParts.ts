import { normalizeDigits } from '@bluewren/contract/text';
import { createNameKey } from './nameKeys';

const stateNamesByCode = {
  ACT: 'Australian Capital Territory',
  NSW: 'New South Wales',
  NT: 'Northern Territory',
  QLD: 'Queensland',
  SA: 'South Australia',
  TAS: 'Tasmania',
  VIC: 'Victoria',
  WA: 'Western Australia',
};

const stateCodesByKey = new Map(
  Object.entries(stateNamesByCode).flatMap(([code, name]) => [
    [createNameKey(code), code],
    [createNameKey(name), code],
  ]),
);

/** Returns the code of the state or territory that `text` abbreviates or names in full. */
export function parseState(text: string): string | undefined {
  return stateCodesByKey.get(createNameKey(text));
}

/** Returns a 4-digit postcode, restoring the leading zero that a numeric column drops. */
export function parsePostcode(text: string): string | undefined {
  return /^(\d{3,4})(\.0+)?$/.exec(normalizeDigits(text))?.[1]?.padStart(4, '0');
}
