import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { getUploadQueue } from '../../services/uploads/openUploadQueue';
import type { UploadQueue } from '../../services/uploads/UploadQueue';

/** Opens and starts the account's queue, which waits for its key from the keychain. */
export function useUploadQueue(): UseQueryResult<UploadQueue> {
  const services = useServices();
  const account = useAccount();
  return useQuery({ queryKey: ['uploadQueue'], queryFn: () => getUploadQueue(services, account) });
}
