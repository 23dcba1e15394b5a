import { createHmac, randomUUID } from 'node:crypto';
import type { Family } from './family';
import type { Agency } from './feature';

export interface AgencyEvent {
  type: string;
  [field: string]: unknown;
}

/** Posts a signed event to the server. An undelivered event is dropped, as copies also expire by age. */
export async function sendAgencyEvent(agency: Agency, event: AgencyEvent): Promise<void> {
  const body = JSON.stringify({ id: randomUUID(), ...event });
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', agency.eventSecret)
    .update(`${timestamp}.${body}`)
    .digest('hex');
  const headers = {
    'content-type': 'application/json',
    'x-agency-timestamp': timestamp,
    'x-agency-signature': signature,
  };
  await Promise.allSettled([
    fetch(agency.eventUrl, { method: 'POST', headers, body }).then((response) => response.text()),
  ]);
}

/** Tells the server that its copies of the family's `resources` are out of date. */
export function notifyRecordsChanged(
  agency: Agency,
  family: Family,
  resources: string[],
): Promise<void> {
  return sendAgencyEvent(agency, { type: 'recordsChanged', crn: family.crn, resources });
}
