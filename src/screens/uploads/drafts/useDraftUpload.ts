import type { DocumentReference } from '@bluewren/contract/documents';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { createDraftFileKeys, type DraftFormPath } from '../../../services/uploads/drafts';
import type { LocalDocument } from '../../../services/uploads/localDocuments';
import { uploadDocuments, type UploadProgress } from '../../../services/uploads/uploadDocuments';

interface DraftUpload {
  /** The documents of the latest `startUpload` call. The form may have been edited since. */
  documents: LocalDocument[];
  progress: UploadProgress | null;
  startUpload(documents: LocalDocument[]): Promise<DocumentReference[]>;
}

/** Uploads a form's documents. Unmounting cancels it, so that a form left as a draft is not sent. */
export function useDraftUpload(formPath: DraftFormPath): DraftUpload {
  const services = useServices();
  const account = useAccount();
  const controllerRef = useRef<AbortController>(null);
  const [documents, setDocuments] = useState<LocalDocument[]>([]);
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startUpload(reviewedDocuments: LocalDocument[]): Promise<DocumentReference[]> {
    controllerRef.current = new AbortController();
    setDocuments(reviewedDocuments);
    setProgress(null);
    return uploadDocuments(services, account, reviewedDocuments, {
      ...createDraftFileKeys(account, formPath),
      onProgress: setProgress,
      signal: controllerRef.current.signal,
    });
  }

  return { documents, progress, startUpload };
}
