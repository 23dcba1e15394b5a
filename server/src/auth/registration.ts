import type { RegistrationRequest, RegistrationResponse } from '@bluewren/contract/auth';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { gatewayProfileSchema, type GatewayProfile } from '../customers/profileSource';
import { HttpError } from '../http/HttpError';
import { issueTokens } from './tokens';

const SIGN_IN_LIFETIME_MS = 180 * 24 * 60 * 60_000;

const verificationSchema = Joi.object<{ profile: GatewayProfile | null }>({
  profile: gatewayProfileSchema.allow(null).required(),
});

export async function registerDevice(
  { gateway, database, records, clock, settings }: ServerContext,
  { crn, password, deviceName = 'Phone' }: RegistrationRequest,
): Promise<RegistrationResponse> {
  const { profile } = await gateway.requestJson(
    { method: 'POST', crn, path: '/verify-password', body: { password } },
    verificationSchema,
  );
  if (!profile) {
    throw new HttpError(401, 'Details not recognised');
  }
  const now = clock.getTime();
  const customer = await database
    .insertInto('customers')
    .values({ crn, created_at: now })
    .onConflict((conflict) => conflict.column('crn').doUpdateSet({ crn }))
    .returning(['id', 'crn'])
    .executeTakeFirstOrThrow();
  const { tokens, columns } = issueTokens(now);
  await database
    .insertInto('devices')
    .values({
      ...columns,
      customer_id: customer.id,
      name: deviceName,
      created_at: now,
      expires_at: new Date(now.getTime() + SIGN_IN_LIFETIME_MS),
    })
    .execute();
  records.startPrefetch(customer);
  const { email, ...names } = profile;
  return {
    ...tokens,
    customer: { id: customer.id, ...names },
    agencyTimeZone: settings.AGENCY_TIME_ZONE,
  };
}
