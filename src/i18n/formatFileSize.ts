import { MEGABYTE } from '@bluewren/contract/files';
import type { TFunction } from 'i18next';

const KILOBYTE = 1024;

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000
    ? t('files.kilobytes', { size: kilobytes })
    : t('files.megabytes', { size: Number((sizeBytes / MEGABYTE).toFixed(1)) });
}
