import type { Violation } from '@bluewren/contract/validation/validate';
import type { TFunction } from 'i18next';

export function translateViolation(
  t: TFunction,
  { key, params }: Omit<Violation, 'field'>,
): string {
  return t(`validation.${key}`, { replace: params });
}
