import { DocumentError } from '@bluewren/contract/documentPages';
import type { SentDocument, WithDocuments } from '@bluewren/contract/documents';
import type Joi from 'joi';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { CaptureErrorNotice } from '../../../components/capture/CaptureErrorNotice';
import { useIsCapturing } from '../../../components/capture/SourceChooser';
import { Card } from '../../../components/Card';
import { SubmissionForm } from '../../../components/form/SubmissionForm';
import type { SummaryRow } from '../../../components/form/SummaryRows';
import { useSubmissionForm } from '../../../components/form/useSubmissionForm';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { useAgencyToday } from '../../../hooks/useToday';
import { readDraft, type DraftFields, type DraftFormPath } from '../../../services/uploads/drafts';
import { cacheSentDocuments, type LocalDocument } from '../../../services/uploads/localDocuments';
import { PageProgress } from '../pages/PageProgress';
import { DraftNote } from './DraftNote';
import { useDraftUpload } from './useDraftUpload';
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
  const upload = useDraftUpload(path);
  const submission = useSubmissionForm<DraftFields, WithDocuments<Details, LocalDocument>>({
    path,
    schema: schema as Joi.Schema,
    defaultValues,
    context: { today },
    affectedRecords: [],
    createBody: async (value) => ({
      ...value,
      documents: await upload.startUpload(value.documents),
    }),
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
      void cacheSentDocuments(files, account, upload.documents, documents);
    }
  }, [services, account, upload.documents, progress]);

  function renderUploadStatus(): ReactElement | null {
    if (progress.status === 'failed' && progress.error instanceof DocumentError) {
      return <CaptureErrorNotice error={progress.error} />;
    }
    return progress.status === 'sending' && upload.progress ? (
      <Card>
        <PageProgress {...upload.progress} />
      </Card>
    ) : null;
  }

  return (
    <FormProvider {...form}>
      <SubmissionForm
        {...formProps}
        // Every edit is saved, so leaving the form loses nothing and needs no confirmation.
        submission={{ ...submission, initialFields: fields }}
        isReviewDisabled={isCapturing}
        renderReviewNote={renderUploadStatus}
      >
        {children}
        {hasDraft && <DraftNote emptyFields={emptyFields} />}
      </SubmissionForm>
    </FormProvider>
  );
}
