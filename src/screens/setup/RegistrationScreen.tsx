import { registrationSchema } from '@bluewren/contract/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/fields/FormTextField';
import { Page } from '../../components/page/Page';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const [error, setError] = useState<Error | null>(null);
  const { control, handleSubmit, formState } = useValidatedForm({
    schema: registrationSchema,
    defaultValues: { crn: '', password: '' },
  });
  const submitForm = handleSubmit((request) => session.registerDevice(request).catch(setError));
  return (
    <Page title={t('registration.title')}>
      <Card>
        {error && <ErrorNotice error={error} />}
        <FormTextField control={control} name="crn" label={t('registration.crn')} />
        <FormTextField
          control={control}
          name="password"
          label={t('registration.password')}
          secureTextEntry
        />
        <Button label={t('common.continue')} isBusy={formState.isSubmitting} onPress={submitForm} />
      </Card>
    </Page>
  );
}
