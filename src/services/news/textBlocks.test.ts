import { expect, test } from 'vitest';
import { findFirstParagraph, parseTextBlocks } from './textBlocks';

test('parses headings, list items and paragraphs with any line ending', () => {
  expect(parseTextBlocks('## Dates\r\n\r\n- 1 July\n• 30 June\nThat is all.')).toEqual([
    { kind: 'heading', text: 'Dates' },
    { kind: 'listItem', text: '1 July' },
    { kind: 'listItem', text: '30 June' },
    { kind: 'paragraph', text: 'That is all.' },
  ]);
});

test.each(['<b>x</b>', '-$24.00 a fortnight', '#1 tip'])('keeps "%s" as written', (text) => {
  expect(parseTextBlocks(text)).toEqual([{ kind: 'paragraph', text }]);
});

test('finds the first paragraph after a heading', () => {
  expect(findFirstParagraph('## Dates\nPayments come early.')).toBe('Payments come early.');
});
