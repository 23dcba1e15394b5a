import type { AcceptedReceipt } from '@bluewren/contract/submissions';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CryptoProvider } from '../../device/security';
import { getRecordQueryKey } from '../records/recordQueries';
import type { Account } from '../session/account';
import { readAttempt, removeAttempt, saveAttempt, type Attempt } from './attemptStore';
import { isEqualJson } from './isEqualJson';
import { receiptsRecord } from './receiptsRecord';
import {
  isRefusalError,
  isVoidedKeyError,
  sendSubmission,
  settleSubmission,
  type SubmissionTarget,
} from './submissionApi';

export type SendProgress =
  | { status: 'idle' | 'sending' }
  | { status: 'failed'; error: unknown }
  | { status: 'accepted'; receipt: AcceptedReceipt }
  /** The form was edited, but the agency had accepted the earlier version. The edit is not sent. */
  | { status: 'earlierAccepted'; receipt: AcceptedReceipt };

export interface SenderState<Draft> {
  progress: SendProgress;
  attempt: Attempt<Draft> | undefined;
}

export interface FormTarget extends SubmissionTarget {
  /** Distinguishes forms that post to the same `path`, which is the default. */
  formId?: string;
}

/** Sends one form so that the agency receives it at most once, across retries, edits and restarts. */
export class FormSender<Draft> {
  readonly store: StoreApi<SenderState<Draft>>;
  private readonly formId: string;

  constructor(
    private readonly account: Account,
    private readonly crypto: Pick<CryptoProvider, 'createUuid'>,
    private readonly target: FormTarget,
  ) {
    this.formId = target.formId ?? target.path;
    this.store = createStore<SenderState<Draft>>(() => ({
      progress: { status: 'idle' },
      attempt: readAttempt(account, this.formId),
    }));
  }

  /** Reports its result through `store`. It does nothing while sending or after acceptance. */
  async sendForm(createBody: () => unknown, draft: Draft): Promise<void> {
    const { status } = this.store.getState().progress;
    if (status === 'sending' || status === 'accepted') {
      return;
    }
    this.store.setState({ progress: { status: 'sending' } });
    try {
      this.store.setState({ progress: await this.sendBody(await createBody(), draft) });
    } catch (error) {
      this.store.setState({ progress: { status: 'failed', error } });
      await this.account.queryClient.invalidateQueries({
        queryKey: getRecordQueryKey(receiptsRecord),
        refetchType: 'none',
      });
    }
  }

  /** Clears the result of a send that ended without a new receipt. */
  dismissResult(): void {
    const { status } = this.store.getState().progress;
    if (status === 'failed' || status === 'earlierAccepted') {
      this.store.setState({ progress: { status: 'idle' } });
    }
  }

  private async sendBody(body: unknown, draft: Draft): Promise<SendProgress> {
    const { attempt } = this.store.getState();
    if (attempt && isEqualJson(attempt.body, body)) {
      try {
        return await this.sendAttempt(attempt);
      } catch (error) {
        if (!isVoidedKeyError(error)) {
          throw error;
        }
      }
    } else if (attempt) {
      const receipt = await settleSubmission(this.account, this.target, attempt.idempotencyKey);
      if (receipt) {
        this.clearAttempt();
        return { status: 'earlierAccepted', receipt };
      }
    }
    const startedAt = this.account.clock.getTime().toISOString();
    return this.sendAttempt({ idempotencyKey: this.crypto.createUuid(), body, draft, startedAt });
  }

  private async sendAttempt(attempt: Attempt<Draft>): Promise<SendProgress> {
    saveAttempt(this.account, this.formId, attempt);
    this.store.setState({ attempt });
    try {
      const receipt = await sendSubmission(this.account, this.target, attempt);
      this.clearAttempt();
      return { status: 'accepted', receipt };
    } catch (error) {
      if (isRefusalError(error)) {
        this.clearAttempt();
      }
      throw error;
    }
  }

  private clearAttempt(): void {
    removeAttempt(this.account, this.formId);
    this.store.setState({ attempt: undefined });
  }
}
