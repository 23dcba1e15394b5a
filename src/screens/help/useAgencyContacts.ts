import type { AgencyContacts } from '@bluewren/contract/help';
import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { loadContacts, readSavedContacts } from '../../services/help/agencyContacts';

export interface AgencyContactsState {
  contacts: AgencyContacts | undefined;
  hasFailed: boolean;
  reloadContacts(): void;
}

/** Returns the saved contacts at once and loads newer ones. It needs no account. */
export function useAgencyContacts(): AgencyContactsState {
  const services = useServices();
  const isOnline = useIsOnline();
  const [contacts, setContacts] = useState(() => readSavedContacts(services));
  const [hasFailed, setHasFailed] = useState(false);
  const reloadContacts = useCallback(() => {
    setHasFailed(false);
    loadContacts(services).then(setContacts, () => setHasFailed(true));
  }, [services]);

  useEffect(reloadContacts, [reloadContacts, isOnline]);

  return { contacts, hasFailed, reloadContacts };
}
