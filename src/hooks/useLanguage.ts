import { useCallback, useSyncExternalStore } from 'react';
import { languages, type Language, type LanguageCode } from '../i18n/languages';
import { useServices } from './useServices';

/** Every icon and list row calls this, so it avoids `useTranslation`, which copies `i18n` on mount. */
export function useLanguage(): Language {
  const { i18n } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      i18n.on('languageChanged', listener);
      return () => i18n.off('languageChanged', listener);
    },
    [i18n],
  );
  return useSyncExternalStore(subscribe, () => languages[i18n.language as LanguageCode]);
}
