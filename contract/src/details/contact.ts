import Joi from 'joi';
import { normalizeDigits, removeSeparators } from '../text';
import { reportViolation } from '../validation/validate';

export interface Contact {
  mobile: string | null;
  email: string | null;
}

export interface ContactChange extends Contact {
  mobile: string;
}

const MOBILE_PATTERN = /^(04\d{2})(\d{3})(\d{3})$/;
const COUNTRY_CODE_PATTERN = /^(?:\+|00)?610?/;

const mobileSchema = Joi.string()
  .custom((typedText: string, helpers) => {
    const mobile = removeSeparators(typedText)
      .replace(/[().]/g, '')
      .replace(COUNTRY_CODE_PATTERN, '0');
    return MOBILE_PATTERN.test(mobile) ? mobile : reportViolation(helpers, 'contact.mobileInvalid');
  })
  .messages({ '*': 'contact.mobileInvalid' });

/** Undoes what phone keyboards add: full-width forms, capitals and curly apostrophes. */
function normalizeEmail(typedText: string): string {
  return normalizeDigits(typedText)
    .toLowerCase()
    .replace(/\u2019/g, "'");
}

const emailSchema = Joi.string()
  .trim()
  .custom(normalizeEmail)
  .email({ tlds: false, allowUnicode: false })
  .messages({ '*': 'contact.emailInvalid' });

/** An empty or null `email` removes the address. */
export const contactChangeSchema: Joi.ObjectSchema<ContactChange> = Joi.object({
  mobile: mobileSchema.required(),
  email: emailSchema.allow('', null).required(),
})
  .custom((contact: ContactChange) => ({ ...contact, email: contact.email || null }))
  .required();

/** Groups as `0491 570 156`. No-break spaces keep the groups in order in right-to-left text. */
export function formatMobile(mobile: string): string {
  return mobile.replace(MOBILE_PATTERN, '$1\u00a0$2\u00a0$3');
}
