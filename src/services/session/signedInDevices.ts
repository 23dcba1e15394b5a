import type { SignedInDevice } from '@bluewren/contract/auth';
import { hasErrorKind } from '../api/ApiError';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';
import { reloadRecords } from '../records/recordQueries';
import type { Account } from './account';

export const devicesRecord: RecordDefinition<{ items: SignedInDevice[] }> =
  defineRecord('/devices');

export async function signOutDevice(account: Account, deviceId: string): Promise<void> {
  try {
    await account.api.sendRequest({ method: 'DELETE', path: `/devices/${deviceId}` });
  } catch (error) {
    // A 404 means that the device is already signed out.
    if (!hasErrorKind(error, 'notFound')) {
      throw error;
    }
  }
  await reloadRecords(account, [devicesRecord]);
}

export async function signOutOtherDevices(account: Account): Promise<void> {
  await account.api.sendRequest({ method: 'POST', path: '/devices/sign-out-others' });
  await reloadRecords(account, [devicesRecord]);
}
