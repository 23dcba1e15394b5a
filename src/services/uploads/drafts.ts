import type { Timestamp } from '@bluewren/contract/dates';
import type { Account } from '../session/account';
import { readAttempt } from '../submissions/attemptStore';
import type { LocalDocument } from './localDocuments';
import type { UploadOptions } from './uploadDocuments';

const DRAFT_FORM_PATHS = ['/document-uploads', '/change-reports', '/birth-proofs'] as const;

/** The API path of a form that has documents, which also identifies its draft. */
export type DraftFormPath = (typeof DRAFT_FORM_PATHS)[number];

export interface DraftFields {
  documents: LocalDocument[];
}

type SentFilesByPath = Record<string, { fileKey: string; sentAt: Timestamp }>;

/** The server clears an unattached file after 7 days. */
const FILE_KEY_LIFETIME_MS = 6 * 24 * 60 * 60_000;

export function readDraft<Fields extends DraftFields>(
  account: Account,
  formPath: DraftFormPath,
): Fields | undefined {
  return account.store.readValue(`draft:${formPath}`);
}

export function saveDraft(account: Account, formPath: DraftFormPath, fields: DraftFields): void {
  account.store.writeValue(`draft:${formPath}`, fields);
}

export function removeDraft(account: Account, formPath: DraftFormPath): void {
  account.store.removeValue(`draft:${formPath}`);
}

/** Lists the documents of every draft, and of every send whose outcome is unknown. */
export function listDraftDocuments(account: Account): LocalDocument[] {
  return DRAFT_FORM_PATHS.flatMap((formPath) => [
    ...(readDraft(account, formPath)?.documents ?? []),
    ...(readAttempt<{ fields: DraftFields }>(account, formPath)?.draft.fields.documents ?? []),
  ]);
}

/** Records which documents of a draft the server holds, so that a retry does not send them again. */
export function createDraftFileKeys(
  { store, clock }: Account,
  formPath: DraftFormPath,
): Pick<UploadOptions, 'findFileKey' | 'saveFileKey'> {
  const storageKey = `draftFileKeys:${formPath}`;

  function readUnexpiredFiles(): SentFilesByPath {
    const cutoffMs = clock.getTime().getTime() - FILE_KEY_LIFETIME_MS;
    const entries = Object.entries(store.readValue<SentFilesByPath>(storageKey) ?? {});
    return Object.fromEntries(entries.filter(([, { sentAt }]) => Date.parse(sentAt) > cutoffMs));
  }

  return {
    findFileKey: (path) => readUnexpiredFiles()[path]?.fileKey,
    saveFileKey(path, fileKey) {
      const sentFile = { fileKey, sentAt: clock.getTime().toISOString() };
      store.writeValue(storageKey, { ...readUnexpiredFiles(), [path]: sentFile });
    },
  };
}
