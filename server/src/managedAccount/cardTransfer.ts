import {
  cardTransferSchema,
  getSourceBalanceCents,
  type CardTransfer,
} from '@bluewren/contract/cardTransfers';
import type { IncomeManagement } from '@bluewren/contract/managedAccount';
import { formatMoney } from '@bluewren/contract/money';
import { paymentSource } from '../payments/paymentSource';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError, enforceLimits } from '../submissions/rules';
import { managedAccountSource } from './managedAccountSource';

export const cardTransfer: SubmissionDefinition<CardTransfer, CardTransfer, IncomeManagement> = {
  kind: 'cardTransfer',
  url: '/card-transfers',
  description: 'Transfer money to or from the payment card',
  schema: cardTransferSchema,
  gatewayPath: '/card-transfers',
  invalidatedResources: [managedAccountSource.resource, paymentSource.resource],
  readRecord: ({ context, customer }) => context.records.readRecord(customer, managedAccountSource),
  checkRules({ body, record: { account }, pendingReceipts }) {
    if (!account) {
      throw createRuleError('transfer.noAccount');
    }
    enforceLimits(cardTransferSchema, body, { account });
    // A pending transfer reserves its source's funds but does not credit its destination.
    const reservedCents = pendingReceipts
      .filter(({ summary }) => summary.direction === body.direction)
      .reduce((sum, { summary }) => sum + summary.amountCents, 0);
    const remainingCents = getSourceBalanceCents(account, body.direction) - reservedCents;
    if (body.amountCents > remainingCents) {
      const balance = formatMoney(Math.max(0, remainingCents));
      throw createRuleError('transfer.overRemainingBalance', { balance });
    }
  },
  createSummary: ({ body }) => body,
};
