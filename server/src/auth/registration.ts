import type { RegistrationRequest, RegistrationResponse } from '@bluewren/contract/auth';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { Database } from '../database/connection';
import { enqueueMail } from '../mail/mailQueue';
import { createNewDeviceNotice } from './newDeviceNotice';
import { verifyPassword } from './passwordVerification';
import { createTokenPair, extractRevocationToken, hashToken, toTokenColumns } from './tokens';

export const SIGN_IN_LIFETIME_MS = 180 * 24 * 60 * 60_000;

function upsertCustomer(database: Database, crn: string, now: Date): Promise<Customer> {
  return database
    .insertInto('customers')
    .values({ crn, created_at: now })
    .onConflict((conflict) => conflict.column('crn').doUpdateSet({ crn }))
    .returning(['id', 'crn'])
    .executeTakeFirstOrThrow();
}

export async function registerDevice(
  context: ServerContext,
  request: RegistrationRequest,
  clientAddress: string,
): Promise<RegistrationResponse> {
  const { crn, deviceName = 'Phone' } = request;
  const { email, ...names } = await verifyPassword(context, request, clientAddress);
  const now = context.clock.getTime();
  const timeZone = context.settings.AGENCY_TIME_ZONE;
  const tokens = createTokenPair();
  const revocationToken = extractRevocationToken(tokens.refreshToken);

  const customer = await upsertCustomer(context.database, crn, now);
  await context.database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('devices')
      .values({
        ...toTokenColumns(tokens, now),
        revocation_token_hash: hashToken(revocationToken),
        customer_id: customer.id,
        name: deviceName,
        created_at: now,
        expires_at: new Date(now.getTime() + SIGN_IN_LIFETIME_MS),
      })
      .execute();
    if (email !== null) {
      const { preferredName } = names;
      await enqueueMail(
        transaction,
        createNewDeviceNotice({ email, preferredName, deviceName, registeredAt: now, timeZone }),
      );
    }
  });
  context.records.startPrefetch(customer);
  return {
    ...tokens,
    revocationToken,
    customer: { id: customer.id, ...names },
    agencyTimeZone: timeZone,
  };
}
