import type { ReceiptDescribers } from '../receipts/receiptDescriber';

type UploadKind = 'documentUpload' | 'changeReport' | 'birthProof';

export const uploadReceiptDescribers = {} as ReceiptDescribers<UploadKind>;
