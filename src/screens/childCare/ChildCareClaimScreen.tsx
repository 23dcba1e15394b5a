import { childCareClaimSchema, listClaimedPeriods } from '@bluewren/contract/childCare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormDateField } from '../../components/form/FormDateField';
import { FormMoneyField } from '../../components/form/FormMoneyField';
import { SubmissionForm } from '../../components/form/SubmissionForm';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { useAgencyToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { childCareRecord } from './childCareRecord';
import { describeClaim } from './describeClaim';

export function ChildCareClaimScreen({ route }: ScreenProps<'ChildCareClaim'>): ReactElement {
  const { care } = route.params;
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const today = useAgencyToday();
  const claimedPeriods = listClaimedPeriods(useRecord(childCareRecord).data?.claims ?? [], care.id);
  const submission = useSubmissionForm({
    path: '/child-care-claims',
    formId: `/child-care-claims/${care.id}`,
    schema: childCareClaimSchema,
    context: { today, claimedPeriods },
    defaultValues: { recordId: care.id, periodStart: '', periodEnd: '', feesPaidCents: '' },
    affectedRecords: [childCareRecord],
  });
  const { control } = submission.form;
  const lastClaimedDate = claimedPeriods
    .map(({ periodEnd }) => periodEnd)
    .sort()
    .at(-1);
  const startHint =
    lastClaimedDate &&
    t('childCare.claimedUpTo', { date: dateFormatter.formatDate(lastClaimedDate) });

  return (
    <SubmissionForm
      submission={submission}
      title={t('childCare.claimTitle')}
      subtitle={t('childCare.claimSubtitle')}
      reviewLabel={t('form.reviewClaim')}
      sendLabel={t('form.sendClaim')}
      listReviewRows={(request) => describeClaim({ ...care, ...request }, t, dateFormatter).rows}
      renderReviewNote={() => <Notice message={t('childCare.reviewNote')} />}
    >
      <ListCard>
        <RowContent icon="smile" title={care.childName} subtitle={care.providerName} />
      </ListCard>
      <Card>
        <FormDateField
          control={control}
          name="periodStart"
          dependentName="periodEnd"
          label={t('childCare.periodStart')}
          hint={startHint}
          maximumDate={today}
        />
        <FormDateField
          control={control}
          name="periodEnd"
          label={t('childCare.periodEnd')}
          maximumDate={today}
        />
        <FormMoneyField
          control={control}
          name="feesPaidCents"
          label={t('childCare.feesPaid')}
          hint={t('childCare.feesHint')}
        />
      </Card>
    </SubmissionForm>
  );
}
