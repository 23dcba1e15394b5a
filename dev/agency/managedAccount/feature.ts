import type { ManagedAccount } from '@bluewren/contract/managedAccount';
import { defineFamilyRecord } from '../family';
import type { AgencyFeature } from '../feature';

const seedAccount: ManagedAccount = {
  balanceCents: 4000,
  cardBalanceCents: 12000,
  managedPercent: 50,
  cardNumberLast4: '7306',
  cardStatus: 'active',
};

const getManagedAccount = defineFamilyRecord<ManagedAccount | null>('managedAccount', (family) =>
  family.template === 'managed' ? { ...seedAccount } : null,
);

export const managedAccountFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/managed-account', async ({ family }) => ({
      account: getManagedAccount(family),
    }));
  },
};
