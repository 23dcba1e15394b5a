import { advanceClaimSchema, isOpenAdvance, summarizeAdvance } from '@bluewren/contract/advances';
import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormMoneyField } from '../../components/form/FormMoneyField';
import { SubmissionForm } from '../../components/form/SubmissionForm';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { RecordPage } from '../../components/page/RecordPage';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { advanceRecord } from './advanceRecord';
import { describeAdvance } from './describeAdvance';
import { EligibilityCard } from './EligibilityCard';
import { OpenAdvanceCard } from './OpenAdvanceCard';

export function AdvanceScreen({ navigation }: ScreenProps<'Advance'>): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(advanceRecord);
  const advance = record.data;
  const submission = useSubmissionForm({
    path: '/advance-claims',
    schema: advanceClaimSchema,
    defaultValues: { amountCents: '' },
    context: advance,
    affectedRecords: [advanceRecord],
  });
  const { control } = submission.form;
  const typedAmount = useWatch({ control, name: 'amountCents' });

  if (!advance || (advance.ineligibleReason !== null && !submission.hasStarted)) {
    return (
      <RecordPage title={t('advance.title')} record={record}>
        {(ineligibleAdvance) => (
          <>
            {ineligibleAdvance.claims.filter(isOpenAdvance).map((claim) => (
              <OpenAdvanceCard key={claim.reference} claim={claim} />
            ))}
            <EligibilityCard advance={ineligibleAdvance} />
            <NavigationRow
              icon="life-buoy"
              title={t('advance.hardship.title')}
              subtitle={t('advance.hardship.message')}
              onPress={() => navigation.navigate('Help', { topicId: 'hardship' })}
            />
          </>
        )}
      </RecordPage>
    );
  }

  const { terms } = advance;
  return (
    <SubmissionForm
      submission={submission}
      record={record}
      title={t('advance.title')}
      subtitle={t('advance.subtitle', { count: terms.fortnightCount })}
      reviewLabel={t('form.reviewClaim')}
      sendLabel={t('form.sendClaim')}
      listReviewRows={({ amountCents }) =>
        describeAdvance(summarizeAdvance(amountCents, terms), t).rows
      }
      renderReviewNote={({ amountCents }) => (
        <Notice
          message={t('advance.reviewNote', {
            count: terms.fortnightCount,
            amount: formatMoney(summarizeAdvance(amountCents, terms).repaymentCents),
          })}
        />
      )}
    >
      <EligibilityCard advance={advance} typedAmount={typedAmount} />
      <Card>
        <FormMoneyField control={control} name="amountCents" label={t('advance.amountLabel')} />
      </Card>
    </SubmissionForm>
  );
}
