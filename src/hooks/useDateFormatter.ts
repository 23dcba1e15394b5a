import { useMemo } from 'react';
import { createDateFormatter, type DateFormatter } from '../i18n/dateFormatter';
import { useLanguage } from './useLanguage';

export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  return useMemo(() => createDateFormatter(language.code), [language]);
}
