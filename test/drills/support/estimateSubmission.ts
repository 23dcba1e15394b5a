import { randomUUID } from 'node:crypto';
import { getFinancialYear } from '@bluewren/contract/financialYears';
import { getAgencyDate } from '../../../dev/agency/family';
import type { BackendClient, JsonClient } from '../../support/backendClient';

/** Returns a function that sends one income estimate, with the same key on every call. */
export function createEstimateSender(api: JsonClient) {
  const headers = { 'idempotency-key': randomUUID() };
  const body = {
    financialYear: getFinancialYear(getAgencyDate()),
    customerAmount: 55_000,
    partnerAmount: 20_000,
  };
  return () => api.post('/income-estimates', body, headers);
}

export async function listAgencyReferences(backend: BackendClient, crn: string) {
  const { body } = await backend.agencyApi.get(`/control/families/${crn}/submissions`);
  return body.items.map((item: { reference: string }) => item.reference);
}

export async function listReceiptReferences(api: JsonClient) {
  const { body } = await api.get('/receipts');
  return body.items.map((item: { reference: string }) => item.reference);
}
