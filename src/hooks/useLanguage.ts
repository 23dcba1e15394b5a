import { useTranslation } from 'react-i18next';
import { languages, type Language, type LanguageCode } from '../i18n/languages';

export function useLanguage(): Language {
  return languages[useTranslation().i18n.language as LanguageCode];
}
