import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { loadContacts } from '../../services/help/agencyContacts';

/** Saves the agency's contacts, so that Help has them even if it is first opened offline. */
export function HelpEffects(): null {
  const services = useServices();
  const { queryClient } = useAccount();
  useEffect(() => {
    void queryClient.prefetchQuery({
      queryKey: ['agencyContacts'],
      queryFn: () => loadContacts(services),
    });
  }, [queryClient, services]);
  return null;
}
