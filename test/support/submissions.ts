import { randomUUID } from 'node:crypto';
import type { BackendClient, JsonClient } from './backendClient';

/** A seed for the family record `managedAccount`, with funds for many transfers. */
export const fundedManagedAccount = {
  balanceCents: 1_000_000,
  cardBalanceCents: 0,
  managedPercent: 50,
  cardNumberLast4: '7306',
  cardStatus: 'active',
};

/** Posts a submission, with a new Idempotency-Key unless one is given. */
export function postSubmission(
  api: JsonClient,
  path: string,
  body: unknown,
  idempotencyKey: string = randomUUID(),
) {
  return api.post(path, body, { 'idempotency-key': idempotencyKey });
}

/** Lists what the stand-in agency accepted from the family, oldest first. */
export async function listAgencySubmissions(
  backend: Pick<BackendClient, 'agencyApi'>,
  crn: string,
): Promise<{ reference: string; idempotencyKey: string; path: string; body: unknown }[]> {
  return (await backend.agencyApi.get(`/control/families/${crn}/submissions`)).body.items;
}
