import type { AgencyContacts, AgencyStatus } from '@bluewren/contract/help';
import { AgencyRejection } from '../AgencyRejection';
import type { AgencyFeature } from '../feature';
import { sampleFamilies } from '../sampleFamilies';

interface StatusControl extends Partial<AgencyStatus> {
  /** Makes `/status` and `/contacts` respond with HTTP 503. */
  isDown?: boolean;
}

// The Australian Communications and Media Authority reserves these numbers for fiction.
const sampleContacts: AgencyContacts = {
  phoneLines: [
    {
      id: 'families',
      name: 'Families line',
      number: '1800 160 401',
      hours: 'Monday to Friday, 8 am to 8 pm',
    },
    {
      id: 'interpreters',
      name: 'Help in your language',
      number: '1800 975 707',
      hours: 'Monday to Friday, 8 am to 5 pm',
    },
    {
      id: 'payment-card',
      name: 'Lost or stolen payment card',
      number: '1800 975 708',
      hours: 'Every day, 24 hours',
    },
  ],
  registrationUrl: 'https://agency.example.com/register',
  passwordResetUrl: 'https://agency.example.com/reset-password',
};

export const helpFeature: AgencyFeature = {
  registerRoutes(app, { store }) {
    let control: StatusControl = {};

    async function rejectIfDown(): Promise<void> {
      // The dev menu sets faults on the sample families, and the connection check follows them.
      const isSampleFamilyDown = Object.values(sampleFamilies).some(
        ({ crn }) => store.findFamily(crn)?.faultMode === 'down',
      );
      if (control.isDown || isSampleFamilyDown) {
        throw new AgencyRejection('Service unavailable', 503);
      }
    }

    app.get('/contacts', { preHandler: rejectIfDown }, async () => sampleContacts);

    app.get('/status', { preHandler: rejectIfDown }, async (): Promise<AgencyStatus> => {
      const { isAvailable = true, notice = null } = control;
      return { isAvailable, notice };
    });

    app.put<{ Body: StatusControl }>(
      '/control/status',
      { schema: { body: { type: 'object' } } },
      async ({ body }) => {
        control = body;
        return control;
      },
    );
  },
};
