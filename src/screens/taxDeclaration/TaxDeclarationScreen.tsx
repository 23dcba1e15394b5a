import { formatFinancialYear } from '@bluewren/contract/financialYears';
import { taxDeclarationSchema } from '@bluewren/contract/taxDeclarations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceholderPage } from '../../components/form/PlaceholderPage';
import { SubmissionForm } from '../../components/form/SubmissionForm';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/page/Page';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecord } from '../../hooks/useRecord';
import { DeclarationFields, type DeclarationFieldValues } from './DeclarationFields';
import { DeclarationHistory } from './DeclarationHistory';
import { declarationsRecord } from './declarationsRecord';
import { describeDeclaration } from './describeDeclaration';

const emptyFields: DeclarationFieldValues = {
  financialYear: '',
  sources: [],
  otherSource: '',
  isDeclared: false,
};

export function TaxDeclarationScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(declarationsRecord);
  const submission = useSubmissionForm({
    path: '/tax-declarations',
    schema: taxDeclarationSchema,
    defaultValues: emptyFields,
    affectedRecords: [declarationsRecord],
  });
  const pageProps = {
    record,
    title: t('taxDeclaration.title'),
    subtitle: t('taxDeclaration.subtitle'),
  };
  if (!record.data) {
    return <PlaceholderPage {...pageProps} />;
  }

  const { openYears, items } = record.data;
  if (openYears.length === 0 && !submission.hasStarted) {
    return (
      <Page {...pageProps}>
        <EmptyState
          icon="check"
          tone="success"
          title={t('taxDeclaration.noOpenYears.title')}
          message={t('taxDeclaration.noOpenYears.message')}
        />
        <DeclarationHistory items={items} />
      </Page>
    );
  }

  return (
    <SubmissionForm
      {...pageProps}
      submission={submission}
      reviewLabel={t('taxDeclaration.review')}
      sendLabel={t('taxDeclaration.send')}
      listReviewRows={(request) => describeDeclaration(request, t).rows}
      renderReviewNote={({ financialYear }) => (
        <Notice
          message={t('taxDeclaration.reviewNote', { year: formatFinancialYear(financialYear) })}
        />
      )}
    >
      <DeclarationFields control={submission.form.control} openYears={openYears} />
      <DeclarationHistory items={items} />
    </SubmissionForm>
  );
}
