import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { readDraft, removeDraft } from '../../services/uploads/drafts';
import { DraftNote } from './drafts/DraftNote';
import { areFieldsEqual, useSavedDraft } from './drafts/useSavedDraft';
import { QueueLoader } from './QueueLoader';
import { UploadFormPage } from './UploadFormPage';
import { EMPTY_UPLOAD_FIELDS, useUploadForm, type UploadFields } from './useUploadForm';

const FORM_PATH = '/document-uploads';

export function NewUploadScreen({ navigation }: ScreenProps<'NewUpload'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [initialDraft] = useState(() => readDraft<UploadFields>(account, FORM_PATH));
  const [isQueued, setIsQueued] = useState(false);
  const form = useUploadForm(initialDraft);
  const fields = useWatch({ control: form.control }) as UploadFields;
  const hasDraft = !isQueued && !areFieldsEqual(fields, EMPTY_UPLOAD_FIELDS);
  useSavedDraft(FORM_PATH, hasDraft ? fields : null);
  return (
    <QueueLoader>
      {(queue) => (
        <UploadFormPage
          title={t('uploads.new')}
          form={form}
          onSubmit={(content) => {
            queue.addUpload(content);
            removeDraft(account, FORM_PATH);
            setIsQueued(true);
            navigation.goBack();
          }}
        >
          {hasDraft && <DraftNote emptyFields={EMPTY_UPLOAD_FIELDS} />}
        </UploadFormPage>
      )}
    </QueueLoader>
  );
}
