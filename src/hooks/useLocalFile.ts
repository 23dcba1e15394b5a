import type { FileMime } from '@bluewren/contract/files';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { downloadFile } from '../services/files/downloadFile';
import type { RemoteFile } from '../services/files/paths';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** A file in the server's store, or one in the phone's private directory. */
export type FileSource = RemoteFile | { path: string; mime: FileMime };

export interface LocalFileState {
  /** Undefined until the file is on the phone. */
  location: { path: string; uri: string } | undefined;
  /** Download progress, from 0 to 1. */
  progress: number;
  error: Error | null;
  retry(): void;
}

/** Locates `source` on the phone, downloading it first if necessary. Unmounting cancels the download. */
export function useLocalFile(source: FileSource): LocalFileState {
  const services = useServices();
  const account = useAccount();
  const [progress, setProgress] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ['localFile', 'path' in source ? source.path : source.fileKey],
    async queryFn({ signal }) {
      const path =
        'path' in source
          ? source.path
          : await downloadFile(services, account, source, { signal, onProgress: setProgress });
      return { path, uri: await services.device.files.getUri(path) };
    },
    staleTime: Infinity,
    gcTime: 0,
    // Unlike the account's default of `always`, this repeats only a download that failed.
    refetchOnReconnect: true,
  });

  function retry(): void {
    setProgress(0);
    void refetch();
  }

  return { location: data, progress, error, retry };
}
