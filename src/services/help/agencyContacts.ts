import type { AgencyContacts } from '@bluewren/contract/help';
import type { Services } from '../createServices';

interface SavedContacts {
  contacts: AgencyContacts;
  savedAtMs: number;
}

const STORAGE_KEY = 'agencyContacts';
const MAX_AGE_MS = 24 * 60 * 60_000;

export function readSavedContacts({ deviceStore }: Services): AgencyContacts | undefined {
  return deviceStore.readValue<SavedContacts>(STORAGE_KEY)?.contacts;
}

/** Returns the saved contacts if they are less than a day old; otherwise fetches and saves them. */
export async function loadContacts({
  deviceStore,
  device,
  http,
}: Services): Promise<AgencyContacts> {
  const saved = deviceStore.readValue<SavedContacts>(STORAGE_KEY);
  const nowMs = device.clock.getTime().getTime();
  if (saved && Math.abs(nowMs - saved.savedAtMs) < MAX_AGE_MS) {
    return saved.contacts;
  }
  const { body: contacts } = await http.sendRequest<AgencyContacts>({ path: '/agency/contacts' });
  deviceStore.writeValue(STORAGE_KEY, { contacts, savedAtMs: nowMs } satisfies SavedContacts);
  return contacts;
}
