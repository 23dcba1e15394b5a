import { useEffect } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import {
  removeDraft,
  saveDraft,
  type DraftFields,
  type DraftFormPath,
} from '../../../services/uploads/drafts';

export function areFieldsEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Keeps the saved draft of `formPath` equal to `draft`, and removes it while `draft` is null. */
export function useSavedDraft(formPath: DraftFormPath, draft: DraftFields | null): void {
  const account = useAccount();
  useEffect(() => {
    if (draft) {
      saveDraft(account, formPath, draft);
    } else {
      removeDraft(account, formPath);
    }
  }, [account, formPath, draft]);
}
