import { addDays, type Timestamp } from '@bluewren/contract/dates';
import { defineFamilyRecord, type Family } from '../family';
import type { LetterBlock, LetterContent } from './letterContent';
import { letterTemplates, type LetterTemplateName } from './letterTemplates';

export interface AgencyLetter {
  id: string;
  subject: string;
  issuedAt: Timestamp;
  read: boolean;
  /** Absent from letters that a control route supplies. */
  blocks?: LetterBlock[];
}

type LetterSeed = [templateName: LetterTemplateName, ageDays: number];

const LONG_LETTER_COUNT = 500;
const MAX_UNREAD_AGE_DAYS = 14;

function listSeeds({ template }: Family): LetterSeed[] {
  switch (template) {
    case 'typical':
      return [
        ['debt', 2],
        ['estimate', 9],
        ['childCare', 47],
        ['concessionCard', 96],
        ['assessment', 180],
        ['assessment', 546],
      ];
    case 'managed':
      return [
        ['incomeManagement', 6],
        ['concessionCard', 75],
        ['assessment', 180],
      ];
    case 'long': {
      const names: LetterTemplateName[] = ['estimate', 'assessment', 'childCare', 'debt'];
      return Array.from({ length: LONG_LETTER_COUNT }, (_, index) => [
        names[index % names.length] as LetterTemplateName,
        1 + index * 6,
      ]);
    }
    case 'empty':
      return [];
  }
}

function createLetterId(sequenceNumber: number): string {
  return `L${String(sequenceNumber).padStart(6, '0')}`;
}

export const getLetters: (family: Family) => AgencyLetter[] = defineFamilyRecord<AgencyLetter[]>(
  'letters',
  (family) =>
    listSeeds(family).map(([templateName, ageDays], index, seeds) => {
      const date = addDays(family.createdOn, -ageDays);
      return {
        ...letterTemplates[templateName](family, date),
        id: createLetterId(seeds.length - index),
        issuedAt: `${date}T01:00:00.000Z`,
        read: ageDays > MAX_UNREAD_AGE_DAYS,
      };
    }),
);

export function issueLetter(family: Family, content: LetterContent): AgencyLetter {
  const letters = getLetters(family);
  const id = createLetterId(letters.length + 1);
  const letter = { ...content, id, issuedAt: new Date().toISOString(), read: false };
  letters.unshift(letter);
  return letter;
}
