export type TableRow = [label: string, value: string];

/** A string is a paragraph. */
export type LetterBlock = string | { heading: string } | { rows: TableRow[]; totalRow?: TableRow };

export interface LetterContent {
  subject: string;
  blocks: LetterBlock[];
}
