import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SubmissionForm } from '../../components/form/SubmissionForm';
import type { SummaryRow } from '../../components/form/SummaryRows';
import type { Submission } from '../../components/form/useSubmissionForm';
import { Notice } from '../../components/Notice';
import type { DetailsSection } from './sectionRows';

interface DetailsFormProps<Fields extends FieldValues, Value> extends PropsWithChildren {
  section: DetailsSection;
  submission: Submission<Fields, Value>;
  listReviewRows(value: Value, t: TFunction): SummaryRow[];
  reviewWarning?: string;
}

export function DetailsForm<Fields extends FieldValues, Value>({
  section,
  submission,
  listReviewRows,
  reviewWarning,
  children,
}: DetailsFormProps<Fields, Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <SubmissionForm
      submission={submission}
      title={t(`details.${section}.title`)}
      subtitle={t(`details.${section}.subtitle`)}
      reviewLabel={t('details.review')}
      sendLabel={t('details.send')}
      listReviewRows={(value) => listReviewRows(value, t)}
      renderReviewNote={() => (
        <>
          {reviewWarning !== undefined && <Notice tone="warning" message={reviewWarning} />}
          <Notice icon="mail" message={t('details.emailNotice')} />
        </>
      )}
    >
      <Card style={styles.fields}>{children}</Card>
    </SubmissionForm>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 } });
