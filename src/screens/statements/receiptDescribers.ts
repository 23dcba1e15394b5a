import type { ReceiptDescribers } from '../receipts/receiptDescriber';

export const statementReceiptDescribers = {} as ReceiptDescribers<'statement'>;
