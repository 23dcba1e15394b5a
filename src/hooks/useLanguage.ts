import { createContext, use, type Context } from 'react';
import { languages, type Language } from '../i18n/languages';

export const LanguageContext: Context<Language> = createContext<Language>(languages.en);

export function useLanguage(): Language {
  return use(LanguageContext);
}
