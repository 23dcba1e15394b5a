import type { TFunction } from 'i18next';
import { ApiError } from '../services/api/ApiError';

export interface ErrorDescription {
  title: string;
  message: string;
}

/** Words a failure for the customer. A rejection keeps the agency's reason as written. */
export function describeError(t: TFunction, error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) {
    return { title: t('errors.unexpected.title'), message: t('errors.unexpected.message') };
  }
  switch (error.kind) {
    case 'offline':
    case 'timeout':
    case 'notFound':
      return { title: t(`errors.${error.kind}.title`), message: t(`errors.${error.kind}.message`) };
    case 'rejected':
    case 'rateLimited':
      return { title: t('errors.rejected.title'), message: error.details.reason ?? '' };
    default:
      return { title: t('errors.unavailable.title'), message: t('errors.unavailable.message') };
  }
}
