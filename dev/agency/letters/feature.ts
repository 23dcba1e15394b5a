import type { LetterSubscription } from '@bluewren/contract/letters';
import { AgencyRejection } from '../AgencyRejection';
import { defineFamilyRecord, type Family } from '../family';
import type { AgencyFeature } from '../feature';
import { getLetters, type AgencyLetter } from './familyLetters';
import { renderLetterPdf } from './letterPdf';

interface LetterRoute {
  Params: { id: string };
}

const getSubscription = defineFamilyRecord<LetterSubscription>('letterSubscription', (family) => ({
  subscribed: family.template !== 'empty',
}));

function getLetter(family: Family, id: string): AgencyLetter {
  const letter = getLetters(family).find((candidate) => candidate.id === id);
  if (!letter) {
    throw new AgencyRejection('Unknown letter', 404);
  }
  return letter;
}

export const lettersFeature: AgencyFeature = {
  registerRoutes(app) {
    for (const url of ['/customers/:crn/letters', '/control/families/:crn/letters']) {
      app.get(url, async ({ family }) => ({
        items: getLetters(family).map(({ blocks, ...letter }) => letter),
      }));
    }

    app.get<LetterRoute>('/customers/:crn/letters/:id/pdf', async ({ family, params }, reply) => {
      const pdf = await renderLetterPdf(family, getLetter(family, params.id));
      return reply.type('application/pdf').send(pdf);
    });

    app.post<LetterRoute>('/customers/:crn/letters/:id/read', async ({ family, params }) => {
      getLetter(family, params.id).read = true;
      return {};
    });

    app.get('/customers/:crn/letter-subscription', async ({ family }) => getSubscription(family));

    app.put<{ Body: LetterSubscription }>(
      '/customers/:crn/letter-subscription',
      async ({ family, body }) => {
        if (family.faultMode === 'reject') {
          throw new AgencyRejection('We cannot change how you get letters during a review.');
        }
        return Object.assign(getSubscription(family), { subscribed: body.subscribed });
      },
    );
  },
};
