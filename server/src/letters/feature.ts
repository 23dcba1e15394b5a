import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { getOwnedLetter, readLetters } from './letterList';
import { letterSource } from './letterSource';
import { markLetterRead, reportLetterReadJob } from './readMarks';
import { registerSubscriptionRoutes, subscriptionSource } from './subscription';

export const lettersFeature: ServerFeature = {
  recordSources: [letterSource, subscriptionSource],
  jobs: [reportLetterReadJob],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/letters',
      summary: 'List letters, newest first',
      readRecord: (customer, options) => readLetters(context, customer, options),
    });

    app.post<{ Params: { id: string } }>(
      '/letters/:id/read',
      {
        schema: {
          summary: 'Mark a letter as read',
          params: Joi.object({ id: Joi.string().required() }),
        },
      },
      async ({ customer, params }, reply) => {
        const letter = await getOwnedLetter(context, customer, params.id);
        await markLetterRead(context.database, customer, letter);
        return reply.status(204).send();
      },
    );

    registerSubscriptionRoutes(app, context);
  },
};
