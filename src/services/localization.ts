import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { SystemServices } from '../device/core';
import { createI18n } from '../i18n/createI18n';
import { isLanguageCode, languages, type LanguageCode } from '../i18n/languages';
import type { Preferences } from './preferences';

/** Creates the i18next instance and keeps it and the layout direction on the chosen language. */
export function startLocalization(
  system: SystemServices,
  preferences: StoreApi<Preferences>,
): I18n {
  const resolveLanguageCode = (): LanguageCode =>
    preferences.getState().languageCode ?? system.getLanguageCodes().find(isLanguageCode) ?? 'en';

  const i18n = createI18n(resolveLanguageCode());
  system.setLayoutDirection(languages[resolveLanguageCode()].direction);
  const applyLanguage = (): void => {
    const languageCode = resolveLanguageCode();
    if (languageCode !== i18n.language) {
      system.setLayoutDirection(languages[languageCode].direction);
      void i18n.changeLanguage(languageCode);
    }
  };
  preferences.subscribe(applyLanguage);
  system.subscribeToLanguages(applyLanguage);
  return i18n;
}
