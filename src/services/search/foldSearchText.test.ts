import { expect, test } from 'vitest';
import { foldSearchText } from './foldSearchText';

test.each([
  ['Điện thoại', 'dien thoai'],
  ['O’Brien', 'obrien'],
  ['O´Brien', 'obrien'],
  ['ＰＩＮ ٢٠٢٥', 'pin 2025'],
  ['كَلِمَـة', 'كلمه'],
  ['إلى', 'الي'],
  ['2026–27', '2026-27'],
  ['2026/27', '2026-27'],
])('folds %j to %j', (text, expectedText) => {
  expect(foldSearchText(text)).toBe(expectedText);
});
