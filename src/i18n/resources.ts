import { validationMessages } from '@bluewren/contract/validation/messages';
import ar from './translations/ar.json';
import en from './translations/en.json';
import vi from './translations/vi.json';
import zh from './translations/zh.json';

/** Arabic, Vietnamese and Chinese are model-translated. */
export const resources = {
  en: { translation: { ...en, validation: validationMessages } },
  ar: { translation: ar },
  zh: { translation: zh },
  vi: { translation: vi },
};
