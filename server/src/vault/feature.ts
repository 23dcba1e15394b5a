import { newVaultItemSchema, vaultTitleSchema, type NewVaultItem } from '@bluewren/contract/vault';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { deleteFile } from '../files/fileStore';
import { registerRecordRoute } from '../records/recordRoutes';
import { addVaultItem } from './addVaultItem';
import { getVaultItem, listVaultItems, renameVaultItem } from './vaultItems';

interface ItemRoute {
  Params: { id: string };
}

const params = Joi.object({ id: Joi.string().required() });

export const vaultFeature: ServerFeature = {
  registerRoutes(app, context) {
    const { database, clock } = context;

    registerRecordRoute(app, {
      url: '/vault',
      summary: 'List vault items, newest first',
      readRecord: async (customer) => ({
        data: { items: await listVaultItems(database, customer.id) },
        asAt: clock.getTime().toISOString(),
        isStale: false,
      }),
    });

    app.post<{ Body: NewVaultItem }>(
      '/vault',
      {
        schema: { summary: 'Add a stored file or a letter to the vault', body: newVaultItemSchema },
      },
      ({ customer, body }) => addVaultItem(context, customer, body),
    );

    app.patch<ItemRoute & { Body: { title: string } }>(
      '/vault/:id',
      { schema: { summary: 'Rename a vault item', params, body: vaultTitleSchema } },
      async ({ customer, params: { id }, body }) =>
        renameVaultItem(database, await getVaultItem(database, customer.id, id), body.title),
    );

    app.delete<ItemRoute>(
      '/vault/:id',
      { schema: { summary: 'Delete a vault item and its stored file', params } },
      async ({ customer, params: { id } }, reply) => {
        await deleteFile(database, await getVaultItem(database, customer.id, id));
        return reply.status(204).send();
      },
    );
  },
};
