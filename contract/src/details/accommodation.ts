export const ACCOMMODATION_TYPES = ['own', 'rent', 'board', 'other'] as const;
export type AccommodationType = (typeof ACCOMMODATION_TYPES)[number];

export interface Accommodation {
  accommodationType: AccommodationType;
  /** Null unless the customer rents or boards. */
  rentFortnightlyCents: number | null;
}
