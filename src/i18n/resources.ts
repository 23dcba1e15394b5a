import { validationMessages } from '@bluewren/contract/validation/messages';
import coreEn from './parts/core.en.json';
import securityEn from './parts/security.en.json';
import paymentsEn from './parts/payments.en.json';
import submissionsEn from './parts/submissions.en.json';
import moneyEn from './parts/money.en.json';
import filesEn from './parts/files.en.json';
import uploadsEn from './parts/uploads.en.json';
import messagesEn from './parts/messages.en.json';
import placesEn from './parts/places.en.json';
import coreAr from './parts/core.ar.json';
import securityAr from './parts/security.ar.json';
import paymentsAr from './parts/payments.ar.json';
import submissionsAr from './parts/submissions.ar.json';
import moneyAr from './parts/money.ar.json';
import filesAr from './parts/files.ar.json';
import uploadsAr from './parts/uploads.ar.json';
import messagesAr from './parts/messages.ar.json';
import placesAr from './parts/places.ar.json';
import coreZh from './parts/core.zh.json';
import securityZh from './parts/security.zh.json';
import paymentsZh from './parts/payments.zh.json';
import submissionsZh from './parts/submissions.zh.json';
import moneyZh from './parts/money.zh.json';
import filesZh from './parts/files.zh.json';
import uploadsZh from './parts/uploads.zh.json';
import messagesZh from './parts/messages.zh.json';
import placesZh from './parts/places.zh.json';
import coreVi from './parts/core.vi.json';
import securityVi from './parts/security.vi.json';
import paymentsVi from './parts/payments.vi.json';
import submissionsVi from './parts/submissions.vi.json';
import moneyVi from './parts/money.vi.json';
import filesVi from './parts/files.vi.json';
import uploadsVi from './parts/uploads.vi.json';
import messagesVi from './parts/messages.vi.json';
import placesVi from './parts/places.vi.json';

export const resources = {
  en: {
    translation: {
      ...coreEn,
      ...securityEn,
      ...paymentsEn,
      ...submissionsEn,
      ...moneyEn,
      ...filesEn,
      ...uploadsEn,
      ...messagesEn,
      ...placesEn,
      validation: validationMessages,
    },
  },
  ar: {
    translation: {
      ...coreAr,
      ...securityAr,
      ...paymentsAr,
      ...submissionsAr,
      ...moneyAr,
      ...filesAr,
      ...uploadsAr,
      ...messagesAr,
      ...placesAr,
      validation: {
        ...coreAr.validation,
        ...securityAr.validation,
        ...paymentsAr.validation,
        ...submissionsAr.validation,
        ...moneyAr.validation,
        ...filesAr.validation,
        ...uploadsAr.validation,
        ...messagesAr.validation,
        ...placesAr.validation,
      },
    },
  },
  zh: {
    translation: {
      ...coreZh,
      ...securityZh,
      ...paymentsZh,
      ...submissionsZh,
      ...moneyZh,
      ...filesZh,
      ...uploadsZh,
      ...messagesZh,
      ...placesZh,
      validation: {
        ...coreZh.validation,
        ...securityZh.validation,
        ...paymentsZh.validation,
        ...submissionsZh.validation,
        ...moneyZh.validation,
        ...filesZh.validation,
        ...uploadsZh.validation,
        ...messagesZh.validation,
        ...placesZh.validation,
      },
    },
  },
  vi: {
    translation: {
      ...coreVi,
      ...securityVi,
      ...paymentsVi,
      ...submissionsVi,
      ...moneyVi,
      ...filesVi,
      ...uploadsVi,
      ...messagesVi,
      ...placesVi,
      validation: {
        ...coreVi.validation,
        ...securityVi.validation,
        ...paymentsVi.validation,
        ...submissionsVi.validation,
        ...moneyVi.validation,
        ...filesVi.validation,
        ...uploadsVi.validation,
        ...messagesVi.validation,
        ...placesVi.validation,
      },
    },
  },
};
