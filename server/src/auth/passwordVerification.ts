import type { RegistrationRequest } from '@bluewren/contract/auth';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { gatewayProfileSchema, type GatewayProfile } from '../customers/profileSource';
import { GatewayFailure, GatewayRejection } from '../gateway/errors';
import { HttpError } from '../http/HttpError';
import { releasePasswordAttempt, reservePasswordAttempt } from './passwordAttempts';

const verificationSchema = Joi.object<{ profile: GatewayProfile | null }>({
  profile: gatewayProfileSchema.allow(null).required(),
});

/** Returns the customer's profile. An unknown CRN and a wrong password throw the same 401. */
export async function verifyPassword(
  context: ServerContext,
  { crn, password }: RegistrationRequest,
  clientAddress: string,
): Promise<GatewayProfile> {
  const { gateway, database } = context;
  const attemptId = await reservePasswordAttempt(context, crn, clientAddress);
  const { profile } = await gateway
    .requestJson(
      { method: 'POST', crn, path: '/verify-password', body: { password } },
      verificationSchema,
    )
    .catch(async (error: unknown) => {
      if (error instanceof GatewayRejection && error.status === 404) {
        return { profile: null };
      }
      if (error instanceof GatewayFailure) {
        await releasePasswordAttempt(database, attemptId);
      }
      throw error;
    });
  if (!profile) {
    throw new HttpError(401, 'Details not recognised');
  }
  await releasePasswordAttempt(database, attemptId);
  return profile;
}
