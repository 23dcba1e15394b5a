import { expect, test } from 'vitest';
import { createPreview } from './messagePreview';

test('keeps a short body whole, as one paragraph', () => {
  expect(createPreview('First.\n\nSecond.')).toEqual({
    text: 'First. Second.',
    isTruncated: false,
  });
});

test('truncates a long body between words', () => {
  expect(createPreview('payment '.repeat(40))).toEqual({
    text: expect.stringMatching(/^(payment )+payment…$/),
    isTruncated: true,
  });
});

test('truncates text without spaces between code points', () => {
  expect(createPreview(`a${'𠮷'.repeat(200)}`).text).toBe(`a${'𠮷'.repeat(179)}…`);
});
