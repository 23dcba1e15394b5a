import type { SentDocument, WithDocuments } from '@bluewren/contract/documents';
import type Joi from 'joi';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useIsCapturing } from '../../../components/capture/SourceChooser';
import { Card } from '../../../components/Card';
import { SubmissionForm } from '../../../components/form/SubmissionForm';
import type { SummaryRow } from '../../../components/form/SummaryRows';
import { useSubmissionForm } from '../../../components/form/useSubmissionForm';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { useAgencyToday } from '../../../hooks/useToday';
import {
  createDraftFileKeys,
  readDraft,
  type DraftFields,
  type DraftFormPath,
} from '../../../services/uploads/drafts';
import { cacheSentDocuments, type LocalDocument } from '../../../services/uploads/localDocuments';
import { uploadDocuments, type UploadProgress } from '../../../services/uploads/uploadDocuments';
import { PageProgress } from '../pages/PageProgress';
import { DraftNote } from './DraftNote';
import { areFieldsEqual, useSavedDraft } from './useSavedDraft';

interface DocumentFormProps<Details> extends PropsWithChildren {
  path: DraftFormPath;
  schema: Joi.ObjectSchema<Details>;
  emptyFields: DraftFields;
  title: string;
  subtitle: string;
  reviewLabel: string;
  sendLabel: string;
  listReviewRows(value: WithDocuments<Details, LocalDocument>): SummaryRow[];
}

/** A submission form that keeps a draft, and uploads its documents before it sends its answers. */
export function DocumentForm<Details>({
  path,
  schema,
  emptyFields,
  children,
  ...formProps
}: DocumentFormProps<Details>): ReactElement {
  const services = useServices();
  const account = useAccount();
  const today = useAgencyToday();
  const isCapturing = useIsCapturing();
  const [defaultValues] = useState(() => readDraft(account, path) ?? emptyFields);
  const [uploadProgress, setUploadProgress] = useState<UploadProgress | null>(null);
  const submission = useSubmissionForm<DraftFields, WithDocuments<Details, LocalDocument>>({
    path,
    schema: schema as Joi.Schema,
    defaultValues,
    context: { today },
    affectedRecords: [],
    async createBody(value) {
      setUploadProgress(null);
      const options = { ...createDraftFileKeys(account, path), onProgress: setUploadProgress };
      const documents = await uploadDocuments(services, account, value.documents, options);
      return { ...value, documents };
    },
  });
  const { form, progress, attempt } = submission;
  const fields = useWatch({ control: form.control }) as DraftFields;
  // An unanswered send is restored from its attempt, which is removed once it has a receipt.
  const hasDraft =
    progress.status !== 'accepted' &&
    !areFieldsEqual(fields, emptyFields) &&
    !areFieldsEqual(fields, attempt?.draft.fields);
  useSavedDraft(path, hasDraft ? fields : null);

  useEffect(() => {
    if (progress.status === 'accepted') {
      const { documents } = progress.receipt.summary as { documents: SentDocument[] };
      const { files } = services.device;
      void cacheSentDocuments(files, account, form.getValues('documents'), documents);
    }
  }, [services, account, form, progress]);

  return (
    <FormProvider {...form}>
      <SubmissionForm
        {...formProps}
        // Every edit is saved, so leaving the form loses nothing and needs no confirmation.
        submission={{ ...submission, initialFields: fields }}
        isReviewDisabled={isCapturing}
        renderReviewNote={() =>
          progress.status === 'sending' &&
          uploadProgress && (
            <Card>
              <PageProgress {...uploadProgress} />
            </Card>
          )
        }
      >
        {children}
        {hasDraft && <DraftNote emptyFields={emptyFields} />}
      </SubmissionForm>
    </FormProvider>
  );
}
