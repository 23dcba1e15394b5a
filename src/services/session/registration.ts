import type { RegistrationRequest, RegistrationResponse } from '@bluewren/contract/auth';
import { normalizeCrn } from '@bluewren/contract/crn';
import { ApiError, hasErrorKind } from '../api/ApiError';
import type { HttpClient } from '../api/HttpClient';
import type { DeviceRegistration } from './Credential';
import type { RegistrationLockout } from './RegistrationLockout';

/** Registers this phone unless it is locked out. Only a 401 counts towards `lockout`. */
export async function requestRegistration(
  http: HttpClient,
  lockout: RegistrationLockout,
  request: RegistrationRequest,
): Promise<DeviceRegistration> {
  const retryAfterSeconds = lockout.checkRemainingSeconds();
  if (retryAfterSeconds > 0) {
    throw new ApiError('rateLimited', { retryAfterSeconds });
  }
  try {
    const { body } = await http.sendRequest<RegistrationResponse>({
      method: 'POST',
      path: '/auth/register',
      body: request,
    });
    const { token, refreshToken, revocationToken, customer, agencyTimeZone } = body;
    const identity = { customerId: customer.id, crn: normalizeCrn(request.crn), agencyTimeZone };
    lockout.clearFailures();
    return { identity, tokens: { token, refreshToken }, revocationToken };
  } catch (error) {
    if (hasErrorKind(error, 'unauthorized')) {
      lockout.recordFailure();
    }
    throw error;
  }
}
