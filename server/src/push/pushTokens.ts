import { hashToken } from '../auth/tokens';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';

export interface PushRecipient extends Customer {
  /** When the phone that holds the push token signed in. */
  signedInAt: Date;
}

/** Replaces the push token of `deviceId`. A token that another device holds moves to this one. */
export async function savePushToken(
  { database }: ServerContext,
  deviceId: string,
  pushToken: string,
): Promise<void> {
  const tokenHash = hashToken(pushToken);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('push_tokens')
      .where((builder) => builder.or({ device_id: deviceId, token_hash: tokenHash }))
      .execute();
    await transaction
      .insertInto('push_tokens')
      .values({ device_id: deviceId, token_hash: tokenHash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function findPushRecipient(
  { database, clock }: ServerContext,
  pushToken: string,
): Promise<PushRecipient | undefined> {
  return database
    .selectFrom('push_tokens')
    .innerJoin('devices', 'devices.id', 'push_tokens.device_id')
    .innerJoin('customers', 'customers.id', 'devices.customer_id')
    .select(['customers.id', 'customers.crn', 'devices.created_at as signedInAt'])
    .where('push_tokens.token_hash', '=', hashToken(pushToken))
    .where('devices.expires_at', '>', clock.getTime())
    .executeTakeFirst();
}
