import type { ConcessionCard } from '@bluewren/contract/concessionCards';
import { calendarDateSchema } from '@bluewren/contract/dates';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { createListSchema } from '../gateway/listSchema';
import { registerRecordRoute } from '../records/recordRoutes';
import { defineRecordSource } from '../records/recordSource';

const cardSchema = Joi.object<ConcessionCard>({
  id: Joi.string().required(),
  cardType: Joi.string().required(),
  cardNumber: Joi.string().required(),
  holders: Joi.array().items(Joi.string()).min(1).required(),
  expiry: calendarDateSchema.required(),
});

const cardSource = defineRecordSource('cards', createListSchema(cardSchema));

export const cardsFeature: ServerFeature = {
  recordSources: [cardSource],
  registerRoutes(app, { records }) {
    registerRecordRoute(app, {
      url: '/cards',
      summary: 'List the concession cards, both current and expired',
      readRecord: (customer, options) => records.readRecord(customer, cardSource, options),
    });
  },
};
