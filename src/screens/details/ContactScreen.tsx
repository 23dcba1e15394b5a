import { contactChangeSchema } from '@bluewren/contract/details/contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/FormTextField';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { useRecord } from '../../hooks/useRecord';
import { detailsRecord } from '../../services/details/detailsRecord';
import { DetailsForm } from './DetailsForm';
import { listContactRows } from './sectionRows';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const contact = useRecord(detailsRecord).data?.contact;
  const submission = useSubmissionForm({
    path: '/details/contact',
    schema: contactChangeSchema,
    defaultValues: { mobile: contact?.mobile ?? '', email: contact?.email ?? '' },
    affectedRecords: [detailsRecord],
  });
  const { control } = submission.form;
  return (
    <DetailsForm section="contact" submission={submission} listReviewRows={listContactRows}>
      <FormTextField
        control={control}
        name="mobile"
        label={t('details.contact.mobileLabel')}
        hint={t('details.contact.mobileHint')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('details.contact.emailLabel')}
        hint={t('details.contact.emailHint')}
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </DetailsForm>
  );
}
