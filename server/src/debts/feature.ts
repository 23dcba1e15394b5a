import { calendarDateSchema } from '@bluewren/contract/dates';
import type { Debt } from '@bluewren/contract/debts';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { createListSchema } from '../gateway/listSchema';
import { registerRecordRoute } from '../records/recordRoutes';
import { defineRecordSource } from '../records/recordSource';

const centsSchema = Joi.number().integer().min(0);

const debtSchema = Joi.object<Debt>({
  id: Joi.string().required(),
  description: Joi.string().required(),
  originalAmountCents: centsSchema.allow(null).default(null),
  balanceCents: centsSchema.required(),
  repaymentPerFortnightCents: centsSchema.required(),
  nextDeduction: calendarDateSchema.allow(null).default(null),
});

const debtSource = defineRecordSource('debts', createListSchema(debtSchema));

export const debtsFeature: ServerFeature = {
  recordSources: [debtSource],
  registerRoutes(app, { records }) {
    registerRecordRoute(app, {
      url: '/debts',
      summary: 'List the debts that the customer owes to the agency',
      readRecord: (customer, options) => records.readRecord(customer, debtSource, options),
    });
  },
};
