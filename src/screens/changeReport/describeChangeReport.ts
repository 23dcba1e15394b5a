import {
  listActiveQuestions,
  type ChoiceOption,
  type Question,
} from '@bluewren/contract/changeQuestions';
import type { ChangeReport } from '@bluewren/contract/changeReports';
import type { WithDocuments } from '@bluewren/contract/documents';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type { ReceiptDescription } from '../receipts/receiptDescriber';
import { listDocumentRows, type DescribedDocument } from '../uploads/pages/pageLabels';

export function describeChangeReport(
  { type, answers, documents }: WithDocuments<ChangeReport, DescribedDocument>,
  t: TFunction,
  { formatDate }: DateFormatter,
): ReceiptDescription {
  function formatAnswer({ id, kind }: Question): string {
    const answer = answers[id];
    switch (kind) {
      case 'choice':
        return t(`changeReport.options.${answer as ChoiceOption}`);
      case 'pastDate':
      case 'pastOrFutureDate':
        return formatDate(String(answer));
      case 'amount':
        return formatMoney(Number(answer));
      default:
        return String(answer);
    }
  }

  const answerRows = listActiveQuestions(type, answers)
    .filter(({ id }) => answers[id] !== undefined)
    .map((question) => ({
      label: t(`changeReport.questions.${question.id}`),
      value: formatAnswer(question),
    }));
  return {
    icon: 'edit-3',
    title: t('changeReport.receiptTitle'),
    sentTitle: t('changeReport.sentTitle'),
    rows: [
      { label: t('changeReport.typeLabel'), value: t(`changeReport.types.${type}`) },
      ...answerRows,
      ...listDocumentRows(t, documents),
    ],
  };
}
