import type { SignedInDevice } from '@bluewren/contract/auth';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/HttpError';
import { sendRecord } from '../records/recordRoutes';

const deviceParamsSchema = Joi.object({
  deviceId: Joi.string().uuid({ separator: '-', wrapper: false }).required(),
});

export function registerDeviceRoutes(
  app: FastifyInstance,
  { database, clock }: ServerContext,
): void {
  app.get(
    '/devices',
    { schema: { summary: 'List the signed-in phones' } },
    async (request, reply) => {
      const now = clock.getTime();
      const rows = await database
        .selectFrom('devices')
        .select(['id', 'name', 'created_at', 'last_used_at'])
        .where('customer_id', '=', request.customer.id)
        .where('expires_at', '>', now)
        .orderBy((expression) => expression('id', '=', request.deviceId), 'desc')
        .orderBy('last_used_at', 'desc')
        .execute();
      const items = rows.map((row): SignedInDevice => ({
        id: row.id,
        name: row.name,
        registeredAt: row.created_at.toISOString(),
        lastUsedAt: row.last_used_at.toISOString(),
        isCurrent: row.id === request.deviceId,
      }));
      return sendRecord(reply, { data: { items }, asAt: now.toISOString(), isStale: false });
    },
  );

  app.delete<{ Params: { deviceId: string } }>(
    '/devices/:deviceId',
    { schema: { summary: 'Sign one phone out', params: deviceParamsSchema } },
    async (request, reply) => {
      await database
        .deleteFrom('devices')
        .where('customer_id', '=', request.customer.id)
        .where('id', '=', request.params.deviceId)
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
      return reply.status(204).send();
    },
  );

  app.post(
    '/devices/sign-out-others',
    { schema: { summary: 'Sign every other phone out' } },
    async (request, reply) => {
      await database
        .deleteFrom('devices')
        .where('customer_id', '=', request.customer.id)
        .where('id', '!=', request.deviceId)
        .execute();
      return reply.status(204).send();
    },
  );
}
