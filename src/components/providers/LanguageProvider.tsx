import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { LanguageContext } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { languages, type LanguageCode } from '../../i18n/languages';

/** Subscribes to the language once, on behalf of every icon and list row. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useServices();
  const languageCode = useTranslation(undefined, { i18n }).i18n.language as LanguageCode;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={languages[languageCode]}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
