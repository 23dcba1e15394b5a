import { expect, test } from 'vitest';
import { createLineSchema, createTextSchema, removeSeparators } from './text';
import { validateInput } from './validation/validate';

test.each([
  '062-000',
  ' 062 000 ',
  '062\u2013000',
  '٠٦٢٠٠٠',
  '۰۶۲۰۰۰',
  '０６２０００',
  '\u202a062\u00a0000\u202c',
])('removeSeparators normalises %j', (typedText) => {
  expect(removeSeparators(typedText)).toBe('062000');
});

test.each(['Nguyễn', 'O’Brien', '李明', 'Line one\nLine two', '👶'])(
  'a text schema keeps %j',
  (text) => {
    expect(validateInput(createTextSchema(50), ` ${text} `)).toEqual({
      isValid: true,
      value: text,
    });
  },
);

test.each(['a\u0000b', 'a\ud800b'])('a text schema rejects the unstorable text %j', (text) => {
  expect(validateInput(createTextSchema(50), text)).toMatchObject({
    violations: [{ key: 'generic.hiddenCharacter' }],
  });
});

test('a text schema reports its length limit', () => {
  expect(validateInput(createTextSchema(3), 'four')).toMatchObject({
    violations: [{ key: 'generic.tooLong', params: { limit: 3 } }],
  });
});

test('a text schema rejects text that has only invisible characters', () => {
  expect(validateInput(createTextSchema(50), '\u200b \u200b')).toMatchObject({
    violations: [{ key: 'generic.hiddenCharacter' }],
  });
});

test('a line schema joins pasted lines with one space', () => {
  expect(validateInput(createLineSchema(50), 'Unit 2\r\n12 Sample Street')).toEqual({
    isValid: true,
    value: 'Unit 2 12 Sample Street',
  });
});
