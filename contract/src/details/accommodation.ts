import Joi from 'joi';
import { createCentsSchema, reportOverMaximum } from '../amountSchemas';

export const ACCOMMODATION_TYPES = ['own', 'rent', 'board', 'other'] as const;
export type AccommodationType = (typeof ACCOMMODATION_TYPES)[number];

export interface Accommodation {
  accommodationType: AccommodationType;
  /** Null unless the customer rents or boards. */
  rentFortnightlyCents: number | null;
}

const RENT_PAYING_TYPES: string[] = ['rent', 'board'];
const MIN_RENT_CENTS = 100;
const MAX_RENT_CENTS = 2_000_000;

export function isRentRequired(accommodationType: string): boolean {
  return RENT_PAYING_TYPES.includes(accommodationType);
}

const rentSchema = createCentsSchema(MIN_RENT_CENTS).custom((cents: number, helpers) =>
  cents <= MAX_RENT_CENTS ? cents : reportOverMaximum(helpers, MAX_RENT_CENTS),
);

export const accommodationSchema: Joi.ObjectSchema<Accommodation> = Joi.object({
  accommodationType: Joi.string()
    .valid(...ACCOMMODATION_TYPES)
    .required()
    .messages({ '*': 'accommodation.typeRequired' }),
  rentFortnightlyCents: Joi.when('accommodationType', {
    is: Joi.valid(...RENT_PAYING_TYPES),
    then: rentSchema.required(),
    // Discards whatever the hidden rent field still holds.
    otherwise: Joi.any().empty(Joi.any()).default(null),
  }),
}).required();
