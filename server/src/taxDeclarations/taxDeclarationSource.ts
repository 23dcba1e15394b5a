import { timestampSchema } from '@bluewren/contract/dates';
import { financialYearSchema } from '@bluewren/contract/financialYears';
import type { TaxDeclaration, TaxDeclarationRecord } from '@bluewren/contract/taxDeclarations';
import Joi from 'joi';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

const declarationSchema = Joi.object<TaxDeclaration>({
  reference: Joi.string().required(),
  financialYear: financialYearSchema.required(),
  declaredAt: timestampSchema.required(),
  status: Joi.string().valid('submitted', 'accepted').required(),
});

export const taxDeclarationSource: RecordSource<TaxDeclarationRecord> = defineRecordSource(
  'tax-declarations',
  Joi.object<TaxDeclarationRecord>({
    openYears: Joi.array().items(financialYearSchema).required(),
    items: Joi.array().items(declarationSchema).required(),
  }),
);
