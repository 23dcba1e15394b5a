import { foldText } from '@bluewren/contract/text';

const ARABIC_ELONGATION = /\u0640/g;
const DASHES = /[\u2010-\u2015/]/g;

/** Like `foldText`, and also unifies the letters and dashes that people type interchangeably. */
export function foldSearchText(text: string): string {
  return foldText(text)
    .replace(/đ/g, 'd')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(ARABIC_ELONGATION, '')
    .replace(DASHES, '-');
}
