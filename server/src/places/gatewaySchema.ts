import { PLACE_KINDS, type Place } from '@bluewren/contract/places';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';
import { createListSchema } from '../gateway/listSchema';
import { parsePostcode, parseState } from './addressParts';

function makeOptional(schema: Joi.Schema): Joi.Schema {
  return schema.empty(['', null]).default(null);
}

export const placeListSchema = createListSchema(
  Joi.object<Place>({
    id: createTextSchema(100).required(),
    kind: Joi.string()
      .valid(...PLACE_KINDS)
      .required(),
    name: createTextSchema(200).required(),
    lat: Joi.number().min(-90).max(90).required(),
    lng: Joi.number().min(-180).max(180).required(),
    address: createTextSchema(300).allow('').required(),
    suburb: makeOptional(createTextSchema(100)),
    // An unreadable state or postcode is dropped; the place is still found by its position.
    state: makeOptional(Joi.any().custom((state) => parseState(String(state)) ?? null)),
    postcode: makeOptional(Joi.any().custom((postcode) => parsePostcode(String(postcode)) ?? null)),
    category: makeOptional(createTextSchema(100)),
    hours: makeOptional(createTextSchema(300)),
  }),
);
