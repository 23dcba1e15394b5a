import type { ReceiptDescribers } from '../receipts/receiptDescriber';

type DetailsKind = 'cardTransfer' | 'address' | 'accommodation' | 'contact' | 'bank';

export const detailsReceiptDescribers = {} as ReceiptDescribers<DetailsKind>;
