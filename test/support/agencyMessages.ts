import type { Message } from '@bluewren/contract/messages';
import type { BackendClient } from './backendClient';

/** Makes the stand-in agency send a message, and resolves once the server has its event. */
export async function sendAgencyMessage(
  { agencyApi }: BackendClient,
  crn: string,
  fields: Record<string, unknown> = {},
): Promise<Message> {
  const { body } = await agencyApi.post(`/control/families/${crn}/messages`, {
    title: 'Confirm your address',
    body: 'Mail that we sent you was returned.',
    ...fields,
  });
  return body;
}
