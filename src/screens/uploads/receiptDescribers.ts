import type { SentDocument } from '@bluewren/contract/documents';
import { describeBirthProof } from '../birthProof/describeBirthProof';
import { describeChangeReport } from '../changeReport/describeChangeReport';
import type { ReceiptDescriber, ReceiptDescribers } from '../receipts/receiptDescriber';
import { describeUpload } from './describeUpload';

type UploadKind = 'documentUpload' | 'changeReport' | 'birthProof';

function addViewerLink<Summary>(
  describeSummary: ReceiptDescriber<Summary>,
): ReceiptDescriber<Summary & { documents: SentDocument[] }> {
  return (summary, t, dateFormatter) => {
    const description = describeSummary(summary, t, dateFormatter);
    if (summary.documents.length === 0) {
      return description;
    }
    const params = { title: description.title, files: summary.documents };
    return {
      ...description,
      link: {
        icon: 'eye',
        title: t('pages.viewSent'),
        destination: { name: 'FileViewer', params },
      },
    };
  };
}

export const uploadReceiptDescribers: ReceiptDescribers<UploadKind> = {
  documentUpload: addViewerLink(describeUpload),
  changeReport: addViewerLink(describeChangeReport),
  birthProof: addViewerLink(describeBirthProof),
};
