import type { Letter } from '@bluewren/contract/letters';
import { foldSearchText } from '../search/foldSearchText';

/** Returns the letters whose subject and displayed date together contain every word of `query`. */
export function searchLetters(
  letters: Letter[],
  query: string,
  formatIssueDate: (letter: Letter) => string,
): Letter[] {
  const words = foldSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return letters;
  }
  return letters.filter((letter) => {
    const text = foldSearchText(`${letter.subject} ${formatIssueDate(letter)}`);
    return words.every((word) => text.includes(word));
  });
}
