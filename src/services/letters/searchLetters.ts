import type { Letter } from '@bluewren/contract/letters';
import { normalizeDigits } from '@bluewren/contract/text';

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'\u2018\u2019]/g;
const DASHES = /[\u2010-\u2015/]/g;

function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(DASHES, '-');
}

/** Returns the letters whose subject and displayed date together contain every word of `query`. */
export function searchLetters(
  letters: Letter[],
  query: string,
  formatIssueDate: (letter: Letter) => string,
): Letter[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return letters;
  }
  return letters.filter((letter) => {
    const text = normalizeSearchText(`${letter.subject} ${formatIssueDate(letter)}`);
    return words.every((word) => text.includes(word));
  });
}
