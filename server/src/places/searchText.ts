import { parsePostcode, parseState } from './addressParts';
import { createNameKey, splitWords } from './nameKeys';

export interface NameQuery {
  nameKey: string;
  state?: string;
}

export interface ParsedSearchText {
  /** The possible interpretations of the words, most specific first. */
  nameQueries: NameQuery[];
  postcode?: string;
}

const STATE_NAME_WORD_COUNTS = [1, 2, 3];

function listNameQueries(words: string[]): NameQuery[] {
  const queries: NameQuery[] = [];
  for (const wordCount of STATE_NAME_WORD_COUNTS) {
    const state = parseState(words.slice(-wordCount).join(' '));
    if (state) {
      queries.push({ nameKey: createNameKey(words.slice(0, -wordCount).join(' ')), state });
    }
  }
  // A last word that names a state may still be part of the name, as in "Mount Victoria".
  queries.push({ nameKey: createNameKey(words.join(' ')) });
  if (words.at(-1) === 'australia') {
    queries.push(...listNameQueries(words.filter((word) => word !== 'australia')));
  }
  return queries.filter((query) => query.nameKey !== '');
}

/** Splits text such as "Alice Springs, NT 870" into a name, a state and a postcode. */
export function parseSearchText(text: string): ParsedSearchText {
  const tokens = splitWords(text);
  const words = tokens.filter((token) => !parsePostcode(token));
  const nameQueries = listNameQueries(words);
  // `createNameKey` expands "pt" to "port", but it also abbreviates "point".
  if (words.includes('pt')) {
    nameQueries.push(...listNameQueries(words.map((word) => (word === 'pt' ? 'point' : word))));
  }
  return { nameQueries, postcode: tokens.map(parsePostcode).findLast(Boolean) };
}
