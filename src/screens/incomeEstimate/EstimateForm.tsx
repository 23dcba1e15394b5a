import { addDays, toZonedCalendarDate } from '@bluewren/contract/dates';
import { formatFinancialYear, type FinancialYear } from '@bluewren/contract/financialYears';
import {
  findEstimate,
  incomeEstimateSchema,
  listLargeChanges,
  type IncomeEstimateRecord,
} from '@bluewren/contract/incomeEstimates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormMoneyField } from '../../components/form/FormMoneyField';
import { SubmissionForm } from '../../components/form/SubmissionForm';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { Notice } from '../../components/Notice';
import { Page, type PageProps } from '../../components/page/Page';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAgencyToday } from '../../hooks/useToday';
import { CurrentEstimateCard } from './CurrentEstimateCard';
import { describeEstimate, describeLargeChanges } from './describeEstimate';
import { incomeEstimateRecord } from './incomeEstimateRecord';
import { LaterYearRows } from './LaterYearRows';

interface EstimateFormProps extends Pick<PageProps, 'title' | 'subtitle' | 'record'> {
  estimates: IncomeEstimateRecord;
  financialYear: FinancialYear;
}

export function EstimateForm({
  estimates,
  financialYear,
  ...pageProps
}: EstimateFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { agencyTimeZone } = useAccount();
  const today = useAgencyToday();
  const { partnerName } = estimates;
  const hasPartner = partnerName !== null;
  const current = findEstimate(estimates, financialYear);
  const submission = useSubmissionForm({
    path: '/income-estimates',
    formId: `/income-estimates/${financialYear}`,
    schema: incomeEstimateSchema,
    context: { hasPartner },
    defaultValues: {
      financialYear,
      customerAmount: String(current?.customerAmount ?? ''),
      partnerAmount: hasPartner ? String(current?.partnerAmount ?? '') : '',
    },
    affectedRecords: [incomeEstimateRecord],
  });
  const { control } = submission.form;

  const dailyLimit = {
    year: formatFinancialYear(financialYear),
    date: formatDate(addDays(today, 1)),
  };
  const isUpdatedToday =
    current && toZonedCalendarDate(new Date(current.submittedAt), agencyTimeZone) === today;
  const currentCard = <CurrentEstimateCard financialYear={financialYear} estimate={current} />;
  const laterYearRows = <LaterYearRows estimates={estimates} shownYear={financialYear} />;

  if (isUpdatedToday && !submission.hasStarted) {
    return (
      <Page {...pageProps}>
        {currentCard}
        <Notice icon="clock" message={t('validation.incomeEstimate.dailyLimit', dailyLimit)} />
        {laterYearRows}
      </Page>
    );
  }

  return (
    <SubmissionForm
      {...pageProps}
      submission={submission}
      reviewLabel={t('incomeEstimate.review')}
      sendLabel={t('incomeEstimate.send')}
      listReviewRows={(request) => describeEstimate(request, t).rows}
      renderReviewNote={() => (
        <Notice tone="warning" message={t('incomeEstimate.dailyLimitWarning', dailyLimit)} />
      )}
      getConfirmation={(request) => describeLargeChanges(listLargeChanges(current, request), t)}
    >
      {currentCard}
      <Card title={t('incomeEstimate.newTitle')}>
        <AppText variant="label" color="mutedText">
          {t('incomeEstimate.instructions')}
        </AppText>
        <FormMoneyField
          isWholeDollars
          control={control}
          name="customerAmount"
          label={t('incomeEstimate.customerAmount')}
        />
        {hasPartner && (
          <FormMoneyField
            isWholeDollars
            control={control}
            name="partnerAmount"
            label={t('incomeEstimate.partnerAmount')}
            hint={t('incomeEstimate.partnerHint', { name: partnerName })}
          />
        )}
      </Card>
      {laterYearRows}
    </SubmissionForm>
  );
}
