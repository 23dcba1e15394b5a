import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { QueueLoader } from './QueueLoader';
import { UploadFormPage } from './UploadFormPage';
import { useUploadForm } from './useUploadForm';

/** Edits a refused upload and queues it again. */
export function EditUploadScreen({ navigation, route }: ScreenProps<'EditUpload'>): ReactElement {
  const { upload } = route.params;
  const { t } = useTranslation();
  const form = useUploadForm(upload.content);
  return (
    <QueueLoader>
      {(queue) => (
        <UploadFormPage
          title={t('uploads.editTitle')}
          form={form}
          onSubmit={(content) => {
            queue.addUpload(content, upload);
            navigation.goBack();
          }}
        />
      )}
    </QueueLoader>
  );
}
