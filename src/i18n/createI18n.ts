import { createInstance, type i18n as I18n } from 'i18next';
import { languages, type LanguageCode } from './languages';
import { resources } from './resources';
import './pluralRules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function createI18n(languageCode: LanguageCode): I18n {
  const i18n = createInstance();
  // In a right-to-left sentence, an amount or an English name is reordered unless it is isolated.
  const isolateValue = (value: string): string =>
    languages[i18n.language as LanguageCode].direction === 'rtl'
      ? FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE
      : value;
  void i18n.init({
    lng: languageCode,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // There is one namespace, so no key needs to be searched for a namespace prefix.
    nsSeparator: false,
    interpolation: { escape: isolateValue },
  });
  return i18n;
}
