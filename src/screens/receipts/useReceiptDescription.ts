import type { Receipt, SubmissionKind } from '@bluewren/contract/submissions';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { describeAdvance } from '../advance/describeAdvance';
import { describeClaim } from '../childCare/describeClaim';
import { detailsReceiptDescribers } from '../details/receiptDescribers';
import { describeEstimate } from '../incomeEstimate/describeEstimate';
import { statementReceiptDescribers } from '../statements/receiptDescribers';
import { describeDeclaration } from '../taxDeclaration/describeDeclaration';
import { uploadReceiptDescribers } from '../uploads/receiptDescribers';
import type { ReceiptDescribers, ReceiptDescription } from './receiptDescriber';

const describersByKind: Partial<ReceiptDescribers<SubmissionKind>> = {
  advance: describeAdvance,
  childCareClaim: describeClaim,
  incomeEstimate: describeEstimate,
  taxDeclaration: describeDeclaration,
  ...detailsReceiptDescribers,
  ...statementReceiptDescribers,
  ...uploadReceiptDescribers,
};

/** Describes `receipt`. A kind that only a newer app version knows gets a generic description. */
export function useReceiptDescription({ kind, summary }: Receipt): ReceiptDescription {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  return (
    describersByKind[kind]?.(summary as never, t, dateFormatter) ?? {
      icon: 'send',
      title: t('receipts.generic.title'),
      sentTitle: t('receipts.generic.sentTitle'),
      rows: [],
    }
  );
}
