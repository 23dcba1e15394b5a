import type { ReceiptStatus } from '@bluewren/contract/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../theme/colors';

export const tonesByStatus: Record<ReceiptStatus, Tone> = {
  submitted: 'brand',
  requested: 'brand',
  received: 'success',
  accepted: 'success',
  approved: 'success',
  assessed: 'success',
  issued: 'success',
  done: 'success',
  declined: 'danger',
  rejected: 'danger',
  failed: 'danger',
  checking: 'warning',
  notSent: 'danger',
  notAccepted: 'danger',
};

export function StatusPill({ status }: { status: ReceiptStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`receipts.statuses.${status}`)} tone={tonesByStatus[status]} />;
}
