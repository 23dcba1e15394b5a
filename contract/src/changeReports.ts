import Joi from 'joi';
import { createCentsSchema } from './amountSchemas';
import { createBoundedDateSchema } from './boundedDate';
import {
  CHANGE_TYPES,
  choiceOptions,
  questionsByChangeType,
  type ChangeAnswers,
  type ChangeType,
  type Question,
} from './changeQuestions';
import { optionalDocumentsSchema } from './documents';
import { createLineSchema, createTextSchema, normalizeDigits } from './text';
import { reportViolation } from './validation/validate';

export const MAX_MONTHS_AHEAD = 12;

export interface ChangeReport {
  type: ChangeType;
  answers: ChangeAnswers;
}

/** A number from 0 to `maximum` with up to two decimals, given as a number or as typed text. */
function createQuantitySchema(maximum: number): Joi.Schema {
  return Joi.any().custom((input: unknown, helpers) => {
    const isScalar = typeof input === 'string' || typeof input === 'number';
    const text = isScalar ? normalizeDigits(String(input)).replace(/[,\u066b]/, '.') : '';
    return /^\d+(\.\d{1,2})?$/.test(text) && Number(text) <= maximum
      ? Number(text)
      : reportViolation(helpers, 'changeReport.quantityRange', { maximum });
  });
}

function createInputSchema(question: Question): Joi.Schema {
  switch (question.kind) {
    case 'choice':
      return Joi.valid(...choiceOptions[question.id]).messages({
        'any.only': 'changeReport.choiceRequired',
      });
    case 'name':
      return createLineSchema(100).messages({ 'string.empty': 'changeReport.nameRequired' });
    case 'paragraph':
      return createTextSchema(2000).messages({ 'string.empty': 'changeReport.textRequired' });
    case 'pastDate':
      return createBoundedDateSchema(0, 'changeReport.futureDate');
    case 'pastOrFutureDate':
      return createBoundedDateSchema(MAX_MONTHS_AHEAD, 'changeReport.tooFarAhead');
    case 'quantity':
      return createQuantitySchema(question.maximum);
    case 'amount':
      return createCentsSchema(0);
  }
}

function createAnswerSchema(question: Question): Joi.Schema {
  const { condition, isOptional } = question;
  const inputSchema = createInputSchema(question);
  const answerSchema = isOptional ? inputSchema.empty('') : inputSchema.required();
  if (!condition) {
    return answerSchema;
  }
  return Joi.when(condition.id, {
    is: Joi.valid(...condition.options).required(),
    then: answerSchema,
    otherwise: Joi.any().strip(),
  });
}

/** Answers to questions that do not apply are removed, so that a hidden answer is never sent. */
function createAnswersSchema(type: ChangeType): Joi.Schema {
  const entries = questionsByChangeType[type].map((question) => [
    question.id,
    createAnswerSchema(question),
  ]);
  return Joi.object(Object.fromEntries(entries)).prefs({ stripUnknown: true });
}

export const changeReportSchema: Joi.ObjectSchema<ChangeReport> = Joi.object({
  type: Joi.valid(...CHANGE_TYPES)
    .required()
    .messages({ 'any.only': 'changeReport.typeRequired' }),
  answers: Joi.when('type', {
    switch: CHANGE_TYPES.map((type) => ({ is: type, then: createAnswersSchema(type) })),
  }).required(),
  documents: optionalDocumentsSchema,
}).required();
