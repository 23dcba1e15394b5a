import { messageIdSchema } from '@bluewren/contract/messages';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { createNotFoundError } from '../http/HttpError';
import { registerPushRoutes } from '../push/pushRoutes';
import { registerRecordRoute } from '../records/recordRoutes';
import { readMessages } from './messageQueries';
import { messageSource } from './messageSource';

export const messagesFeature: ServerFeature = {
  recordSources: [messageSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/messages',
      summary: 'List messages and reminders, newest first',
      readRecord: (customer, options) => readMessages(context, customer, options),
    });

    app.post<{ Params: { id: string } }>(
      '/messages/:id/read',
      {
        schema: { summary: 'Mark a message as read', params: Joi.object({ id: messageIdSchema }) },
      },
      async (request, reply) => {
        await context.database
          .updateTable('messages')
          .set({ is_read: true })
          .where('customer_id', '=', request.customer.id)
          .where('id', '=', request.params.id)
          .returning('id')
          .executeTakeFirstOrThrow(createNotFoundError);
        return reply.status(204).send();
      },
    );

    registerPushRoutes(app, context);
  },
};
