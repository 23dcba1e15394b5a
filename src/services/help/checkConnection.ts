import type { AgencyStatus } from '@bluewren/contract/help';
import { ApiError } from '../api/ApiError';
import type { Services } from '../createServices';

export type ConnectionOutcome =
  | 'phoneOffline'
  /** The phone has a network but no response arrived, as when prepaid credit has run out. */
  | 'serverUnreachable'
  | 'serverDown'
  | 'agencyDown'
  | 'working';

export interface ConnectionReport {
  outcome: ConnectionOutcome;
  agencyNotice: string | null;
}

/** Finds the first of the phone, the server and the agency that is not working. */
export async function checkConnection({ device, http }: Services): Promise<ConnectionReport> {
  let isPhoneOffline = false;
  const unsubscribe = device.network.subscribe((isConnected) => {
    isPhoneOffline = isConnected === false;
  });
  try {
    await http.sendRequest({ path: '/health' });
    const { body: status } = await http.sendRequest<AgencyStatus>({ path: '/agency/status' });
    return { outcome: status.isAvailable ? 'working' : 'agencyDown', agencyNotice: status.notice };
  } catch (error) {
    if (error instanceof ApiError && error.details.status !== undefined) {
      return { outcome: 'serverDown', agencyNotice: null };
    }
    return { outcome: isPhoneOffline ? 'phoneOffline' : 'serverUnreachable', agencyNotice: null };
  } finally {
    unsubscribe();
  }
}
