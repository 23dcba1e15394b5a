import Joi from 'joi';
import type { Timestamp } from './dates';
import { financialYearSchema, type FinancialYear } from './financialYears';
import { createLineSchema } from './text';
import { reportViolation } from './validation/validate';

export const INCOME_SOURCES = [
  'agencyPayments',
  'wages',
  'childSupport',
  'investments',
  'other',
  'none',
] as const;

export type IncomeSource = (typeof INCOME_SOURCES)[number];

export interface TaxDeclarationRequest {
  financialYear: FinancialYear;
  sources: IncomeSource[];
  /** Present when `sources` includes `other`. */
  otherSource?: string;
  isDeclared: true;
}

export interface TaxDeclaration {
  reference: string;
  financialYear: FinancialYear;
  declaredAt: Timestamp;
  status: 'submitted' | 'accepted';
}

export interface TaxDeclarationRecord {
  /** Finished years that have neither a tax return nor a declaration, latest first. */
  openYears: FinancialYear[];
  items: TaxDeclaration[];
}

const sourcesSchema = Joi.array()
  .items(Joi.string().valid(...INCOME_SOURCES))
  .unique()
  .min(1)
  .custom((sources: IncomeSource[], helpers) =>
    sources.includes('none') && sources.length > 1
      ? reportViolation(helpers, 'taxDeclaration.conflictingSources')
      : sources,
  )
  .messages({ 'array.min': 'taxDeclaration.sourcesRequired' });

export const taxDeclarationSchema: Joi.ObjectSchema<TaxDeclarationRequest> = Joi.object({
  financialYear: financialYearSchema.required(),
  sources: sourcesSchema.required(),
  otherSource: Joi.when('sources', {
    is: Joi.array().has(Joi.valid('other')),
    then: createLineSchema(200)
      .required()
      .messages({ 'string.empty': 'taxDeclaration.otherSourceRequired' }),
    otherwise: Joi.any().strip(),
  }),
  isDeclared: Joi.boolean()
    .valid(true)
    .required()
    .messages({ 'any.only': 'taxDeclaration.declarationRequired' }),
}).required();
