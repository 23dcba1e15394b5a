import Joi from 'joi';
import { reportViolation } from './validation/validate';

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const INVISIBLE_TEXT = new RegExp(`^(?:${INVISIBLE_FORMAT_CHARACTERS.source} *)+$`);
const SEPARATORS = /[\s\u2010-\u2015-]/g;
const APOSTROPHES = /['`´‘’ʼ＇]/g;
// Control characters other than tab and line breaks, and unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\u{10ffff}]/u;

/** Converts full-width and Arabic-Indic digits to ASCII and drops invisible format characters. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_FORMAT_CHARACTERS, '')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** Normalises an identifier that is typed in groups, such as a CRN, BSB or phone number. */
export function removeSeparators(text: string): string {
  return normalizeDigits(text).replace(SEPARATORS, '');
}

/** Lower-cases `text` and removes its accents and apostrophes, for comparing typed words. */
export function foldText(text: string): string {
  return normalizeDigits(text.replace(APOSTROPHES, ''))
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

/** Trimmed free text in any script, up to `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .custom((text: string, helpers) =>
      UNSTORABLE_CHARACTERS.test(text) || INVISIBLE_TEXT.test(text)
        ? reportViolation(helpers, 'generic.hiddenCharacter')
        : text,
    );
}

/** Like `createTextSchema`, for a one-line field: pasted line breaks and tabs become one space. */
export function createLineSchema(maxLength: number): Joi.StringSchema {
  return createTextSchema(maxLength).replace(/\s+/g, ' ');
}
