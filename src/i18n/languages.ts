import type { LayoutDirection } from '../device/core';

export type LanguageCode = 'en' | 'ar' | 'zh' | 'vi';

export interface Language {
  code: LanguageCode;
  /** The language's name in that language. */
  nativeName: string;
  /** BCP 47 tag, for native controls and screen readers. */
  locale: string;
  direction: LayoutDirection;
}

export const languages: Record<LanguageCode, Language> = {
  en: { code: 'en', nativeName: 'English', locale: 'en-AU', direction: 'ltr' },
  ar: { code: 'ar', nativeName: 'العربية', locale: 'ar', direction: 'rtl' },
  zh: { code: 'zh', nativeName: '简体中文', locale: 'zh-Hans', direction: 'ltr' },
  vi: { code: 'vi', nativeName: 'Tiếng Việt', locale: 'vi', direction: 'ltr' },
};

export function isLanguageCode(code: string): code is LanguageCode {
  return Object.keys(languages).includes(code);
}
