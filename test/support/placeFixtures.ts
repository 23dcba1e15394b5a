import type { Locality, Place } from '@bluewren/contract/places';

/** Creates a locality from a label such as "Mount Druitt NSW 2770". */
export function createLocality(label: string, lat: number, lng: number): Locality {
  const [, name = null, state = null, postcode = null] = /^(.+) (\w+) (\d+)$/.exec(label) ?? [];
  return { name, state, postcode, lat, lng };
}

/** Creates a service centre whose id and name are `label`, in the locality that `label` names. */
export function createPlace(label: string, lat: number, lng: number, overrides?: Partial<Place>) {
  const { name: suburb, ...locality } = createLocality(label, lat, lng);
  return {
    id: label,
    kind: 'serviceCentre',
    name: label,
    address: '1 Wattle Street',
    suburb,
    ...locality,
    ...overrides,
  };
}
