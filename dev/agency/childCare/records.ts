import { hash } from 'node:crypto';
import type { ChildCareClaim, ChildCareRecord } from '@bluewren/contract/childCare';
import { addDays } from '@bluewren/contract/dates';
import { defineFamilyRecord } from '../family';

type Provider = Omit<ChildCareRecord, 'id' | 'childName'>;

const approvedProvider: Provider = {
  providerName: 'Gumnut Lane Early Learning',
  careType: 'approved',
  weeklyHours: 30,
  benefitPercent: 85,
};

const registeredProvider: Provider = {
  providerName: 'Robyn’s Home Care',
  careType: 'registered',
  weeklyHours: 7.5,
  benefitPercent: 0,
};

export function computeBenefitCents(feesPaidCents: number, benefitPercent: number): number {
  return Math.round((feesPaidCents * benefitPercent) / 100);
}

export const getCareRecords = defineFamilyRecord<ChildCareRecord[]>(
  'childCare',
  ({ crn, childNames }) =>
    childNames.map((childName, index) => ({
      ...(index === 0 ? approvedProvider : registeredProvider),
      id: `care-${hash('sha256', `${crn}/${index}`).slice(0, 12)}`,
      childName,
    })),
);

/** The family's claims, newest first. The sample claim leaves the last 52 weeks free to claim. */
export const getCareClaims = defineFamilyRecord<ChildCareClaim[]>('childCareClaims', (family) => {
  const care = getCareRecords(family).find(({ careType }) => careType === 'approved');
  if (!care) {
    return [];
  }
  const feesPaidCents = 156_000;
  const claim: ChildCareClaim = {
    id: 'claim-1',
    reference: 'CCB-9R2D-6XFA',
    recordId: care.id,
    childName: care.childName,
    providerName: care.providerName,
    periodStart: addDays(family.createdOn, -427),
    periodEnd: addDays(family.createdOn, -400),
    feesPaidCents,
    status: 'assessed',
    benefitCents: computeBenefitCents(feesPaidCents, care.benefitPercent),
    reason: null,
  };
  return [claim];
});
