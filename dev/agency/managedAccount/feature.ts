import {
  applyTransfer,
  getSourceBalanceCents,
  type CardTransfer,
} from '@bluewren/contract/cardTransfers';
import type { ManagedAccount } from '@bluewren/contract/managedAccount';
import { AgencyRejection } from '../AgencyRejection';
import { defineFamilyRecord, getAgencyDate, type Family } from '../family';
import type { AgencyFeature } from '../feature';
import { postPayment } from '../payments/ledger';
import { registerSubmissionHandler } from '../submissions/submissionHandler';

const seedAccount: ManagedAccount = {
  balanceCents: 4000,
  cardBalanceCents: 12000,
  managedPercent: 50,
  cardNumberLast4: '7306',
  cardStatus: 'active',
};

const findManagedAccount = defineFamilyRecord<ManagedAccount | null>('managedAccount', (family) =>
  family.template === 'managed' ? { ...seedAccount } : null,
);

function getManagedAccount(family: Family): ManagedAccount {
  const account = findManagedAccount(family);
  if (!account) {
    throw new AgencyRejection('You are not on income management.');
  }
  return account;
}

function acceptTransfer(family: Family, transfer: CardTransfer, reference: string): void {
  const account = getManagedAccount(family);
  const isToCard = transfer.direction === 'toCard';
  if (isToCard && account.cardStatus === 'blocked') {
    throw new AgencyRejection('We cannot add money to your card because it is blocked.');
  }
  if (transfer.amountCents > getSourceBalanceCents(account, transfer.direction)) {
    throw new AgencyRejection('Your balance is too low for this transfer.');
  }
  Object.assign(account, applyTransfer(account, transfer));
  postPayment(family, {
    id: reference,
    kind: 'transaction',
    type: 'Card transfer',
    description: isToCard ? 'From your managed account' : 'To your managed account',
    date: getAgencyDate(),
    amountCents: isToCard ? transfer.amountCents : -transfer.amountCents,
    status: 'paid',
  });
}

export const managedAccountFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/managed-account', async ({ family }) => ({
      account: findManagedAccount(family),
    }));

    registerSubmissionHandler(app, {
      path: '/card-transfers',
      referencePrefix: 'TRF',
      initialStatus: 'done',
      acceptSubmission: acceptTransfer,
    });

    // Sends no event, so the server's copy stays out of date until it is refreshed.
    app.put<{ Body: Partial<ManagedAccount> }>(
      '/control/families/:crn/managed-account',
      async ({ family, body }) => Object.assign(getManagedAccount(family), body),
    );
  },
};
