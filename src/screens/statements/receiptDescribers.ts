import type { ReceiptDescribers } from '../receipts/receiptDescriber';
import { describeStatement } from './describeStatement';

export const statementReceiptDescribers: ReceiptDescribers<'statement'> = {
  statement: describeStatement,
};
