import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useIsCapturing } from '../../components/capture/SourceChooser';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormTextField';
import { FieldsPage } from '../../components/form/FieldsPage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { UploadContent } from '../../services/uploads/queuedUpload';
import { PagesEditor } from './pages/PagesEditor';
import { ReceiptChooser } from './ReceiptChooser';
import type { UploadForm } from './useUploadForm';

interface UploadFormPageProps extends PropsWithChildren {
  title: string;
  form: UploadForm;
  onSubmit(content: UploadContent): void;
}

/** The pages and details of an upload. Its button stays enabled offline, because it only queues. */
export function UploadFormPage({
  title,
  form,
  onSubmit,
  children,
}: UploadFormPageProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCapturing = useIsCapturing();
  const hasSubmitted = useRef(false);

  function submitOnce(content: UploadContent): void {
    if (!hasSubmitted.current) {
      hasSubmitted.current = true;
      onSubmit(content);
    }
  }

  const footer = (
    <>
      {!isOnline && (
        <AppText variant="label" color="mutedText" align="center">
          {t('uploads.form.offlineNote')}
        </AppText>
      )}
      <Button
        label={t('uploads.form.send')}
        isDisabled={isCapturing}
        onPress={form.handleSubmit(submitOnce)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <FieldsPage title={title} subtitle={t('uploads.form.subtitle')} footer={footer}>
        <PagesEditor title={t('uploads.form.pagesTitle')} hint={t('uploads.form.pagesHint')} />
        <Card>
          <FormTextField
            control={form.control}
            name="description"
            label={t('uploads.form.descriptionLabel')}
            hint={t('uploads.form.descriptionHint')}
            autoComplete="off"
          />
          <FormTextField
            control={form.control}
            name="linkedRef"
            label={t('uploads.form.referenceLabel')}
            hint={t('uploads.form.referenceHint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <ReceiptChooser
            onChoose={(reference) =>
              form.setValue('linkedRef', reference, { shouldValidate: true })
            }
          />
        </Card>
        {children}
      </FieldsPage>
    </FormProvider>
  );
}
