import { randomUUID } from 'node:crypto';
import type { Message } from '@bluewren/contract/messages';
import { notifyRecordsChanged, sendAgencyEvent } from '../events';
import type { AgencyFeature } from '../feature';
import { getMessages } from './familyMessages';

interface MessageRequest extends Partial<Message> {
  title: string;
  /** Stores the message without telling the server, as when an event is lost. */
  skipEvent?: boolean;
}

export const messagesFeature: AgencyFeature = {
  registerRoutes(app, agency) {
    app.get('/customers/:crn/messages', async ({ family }) => ({ items: getMessages(family) }));

    app.post<{ Body: MessageRequest }>(
      '/control/families/:crn/messages',
      { schema: { body: { type: 'object', required: ['title'] } } },
      async ({ family, body: { skipEvent, ...fields } }) => {
        const message: Message = {
          id: randomUUID(),
          body: '',
          link: null,
          sentAt: new Date().toISOString(),
          dueDate: null,
          completed: false,
          read: false,
          ...fields,
        };
        getMessages(family).push(message);
        if (!skipEvent) {
          await sendAgencyEvent(agency, { type: 'messageSent', crn: family.crn, message });
        }
        return message;
      },
    );

    app.delete<{ Params: { id: string } }>(
      '/control/families/:crn/messages/:id',
      async ({ family, params }) => {
        family.records.messages = getMessages(family).filter(({ id }) => id !== params.id);
        await notifyRecordsChanged(agency, family, ['messages']);
        return {};
      },
    );
  },
};
