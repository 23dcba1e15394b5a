import { useQuery } from '@tanstack/react-query';
import { CACHED_FILES_QUERY_KEY, listCachedFileKeys } from '../services/files/fileCache';
import { useDevice } from './useServices';

/** The keys of the server's files that open offline. Undefined until the cache has been listed. */
export function useCachedFileKeys(): Set<string> | undefined {
  const { files } = useDevice();
  return useQuery({ queryKey: CACHED_FILES_QUERY_KEY, queryFn: () => listCachedFileKeys(files) })
    .data;
}
