import { foldText } from '@bluewren/contract/text';

const MIN_MISSPELLING_LENGTH = 5;

const wordsByAbbreviation = new Map([
  ['ck', 'creek'],
  ['hts', 'heights'],
  ['mt', 'mount'],
  ['nth', 'north'],
  ['pt', 'port'],
  ['saint', 'st'],
  ['sth', 'south'],
]);

/** Splits `text` into lower-case words and numbers, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/\p{Letter}+|\d+/gu) ?? [];
}

/** The key that all ways of writing a name share: "Mt. Druitt" and "MOUNT DRUITT" are equal. */
export function createNameKey(name: string): string {
  return splitWords(name)
    .map((word) => wordsByAbbreviation.get(word) ?? word)
    .join('');
}

export function collapseRepeatedLetters(nameKey: string): string {
  return nameKey.replace(/(.)\1+/gu, '$1');
}

/**
 * Keys for symmetric-delete spelling correction. Two names share a key when they differ by any
 * number of doubled letters and at most one missing, extra, wrong or transposed letter.
 */
export function createSpellingKeys(nameKey: string): string[] {
  const collapsedKey = collapseRepeatedLetters(nameKey);
  const letters = [...collapsedKey];
  if (letters.length < MIN_MISSPELLING_LENGTH) {
    return [collapsedKey];
  }
  const deletions = letters.map((_letter, deletedIndex) =>
    letters.filter((_other, index) => index !== deletedIndex).join(''),
  );
  return [collapsedKey, ...deletions];
}
