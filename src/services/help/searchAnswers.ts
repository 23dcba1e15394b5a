import { foldSearchText } from '../search/foldSearchText';

export interface SearchableAnswer {
  question: string;
  /** Other words that people use for the problem. */
  keywords: string;
  answer: string;
}

const QUESTION_WEIGHT = 3;
const ANSWER_WEIGHT = 1;
const MIN_SHARE_OF_BEST_SCORE = 0.3;

const WORD_PATTERN = /[a-z0-9]+|[\u0621-\u064a]+|[\u4e00-\u9fff]+/g;

function splitWords(text: string): string[] {
  return foldSearchText(text).match(WORD_PATTERN) ?? [];
}

/** The substrings to look for in text from `createIndexText`. */
function createTerms(word: string): string[] {
  if (/^[\u4e00-\u9fff]/.test(word)) {
    // Chinese has no spaces between words, so each pair of characters is a term.
    const pairCount = Math.max(word.length - 1, 1);
    return Array.from({ length: pairCount }, (_, index) => word.slice(index, index + 2));
  }
  if (/^[\u0621-\u064a]/.test(word)) {
    // Arabic attaches the article and prepositions to a word, so the term may start anywhere.
    return [word.replace(/^ال(?=...)/, '')];
  }
  // The space anchors the term at the start of a word, and English endings are dropped.
  return [` ${word.replace(/^(.{3,}?)(s|ed|ing)$/, '$1')}`];
}

function createIndexText(text: string): string {
  return ` ${splitWords(text).join(' ')}`;
}

/** Returns the answers that match `searchText`, best first. Rare terms count for the most. */
export function searchAnswers<Answer extends SearchableAnswer>(
  answers: Answer[],
  searchText: string,
): Answer[] {
  const entries = answers.map((answer) => ({
    answer,
    questionText: createIndexText(`${answer.question} ${answer.keywords}`),
    answerText: createIndexText(answer.answer),
    score: 0,
  }));
  for (const term of new Set(splitWords(searchText).flatMap(createTerms))) {
    const matches = entries.filter(
      (entry) => entry.questionText.includes(term) || entry.answerText.includes(term),
    );
    for (const entry of matches) {
      const weight = entry.questionText.includes(term) ? QUESTION_WEIGHT : ANSWER_WEIGHT;
      entry.score += weight * Math.log(1 + entries.length / matches.length);
    }
  }
  const bestScore = Math.max(...entries.map((entry) => entry.score));
  return entries
    .filter((entry) => entry.score > bestScore * MIN_SHARE_OF_BEST_SCORE)
    .sort((first, second) => second.score - first.score)
    .map((entry) => entry.answer);
}
