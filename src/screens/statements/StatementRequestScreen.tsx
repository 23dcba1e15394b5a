import { formatFinancialYear } from '@bluewren/contract/financialYears';
import {
  listStatementYears,
  STATEMENT_KINDS,
  statementRequestSchema,
} from '@bluewren/contract/statements';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormChoiceGroup } from '../../components/form/FormChoiceGroup';
import { FormSelectField } from '../../components/form/FormSelectField';
import { SubmissionForm } from '../../components/form/SubmissionForm';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { Notice } from '../../components/Notice';
import { useAgencyToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { statementsRecord } from '../../services/statements/statementsRecord';
import { describeStatement } from './describeStatement';

export function StatementRequestScreen({ route }: ScreenProps<'StatementRequest'>): ReactElement {
  const { t } = useTranslation();
  const submission = useSubmissionForm({
    path: '/statement-requests',
    schema: statementRequestSchema,
    defaultValues: { kind: route.params.kind, financialYear: '' },
    affectedRecords: [statementsRecord],
  });
  const { control } = submission.form;
  const selectedKind = useWatch({ control, name: 'kind' });
  const kindOptions = STATEMENT_KINDS.map((kind) => ({
    value: kind,
    label: t(`statements.kinds.${kind}.title`),
    description: t(`statements.kinds.${kind}.description`),
  }));
  const yearOptions = listStatementYears(useAgencyToday()).map((value, index) => {
    const year = formatFinancialYear(value);
    return { value, label: index === 0 ? t('statements.currentYear', { year }) : year };
  });

  return (
    <SubmissionForm
      submission={submission}
      title={t('statements.request')}
      reviewLabel={t('statements.review')}
      sendLabel={t('statements.send')}
      listReviewRows={(request) => describeStatement(request, t).rows}
      renderReviewNote={() => <Notice message={t('statements.deliveryNote')} />}
    >
      <Card>
        <FormChoiceGroup
          control={control}
          name="kind"
          role="radio"
          label={t('statements.kindLabel')}
          options={kindOptions}
        />
      </Card>
      {selectedKind !== 'statement' && (
        <Card>
          <FormSelectField
            control={control}
            name="financialYear"
            label={t('statements.financialYear')}
            options={yearOptions}
          />
        </Card>
      )}
    </SubmissionForm>
  );
}
