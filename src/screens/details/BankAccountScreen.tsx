import {
  bankAccountSchema,
  formatBsb,
  type BankAccount,
} from '@bluewren/contract/details/bankAccount';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/FormTextField';
import type { SummaryRow } from '../../components/form/SummaryRows';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { useRecord } from '../../hooks/useRecord';
import { detailsRecord } from '../../services/details/detailsRecord';
import { paymentHistoryRecord } from '../../services/payments/paymentHistoryRecord';
import { DetailsForm } from './DetailsForm';

/** The review shows the typed account number unmasked, so that the customer can check it. */
function listUnmaskedRows(account: BankAccount, t: TFunction): SummaryRow[] {
  return [
    { label: t('details.bank.accountName'), value: account.accountName },
    { label: t('details.bank.bsb'), value: formatBsb(account.bsb) },
    { label: t('details.bank.accountNumber'), value: account.accountNumber },
  ];
}

export function BankAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const accountName = useRecord(detailsRecord).data?.bankAccount?.accountName ?? '';
  const submission = useSubmissionForm({
    path: '/details/bank-account',
    schema: bankAccountSchema,
    defaultValues: { accountName, bsb: '', accountNumber: '' },
    affectedRecords: [detailsRecord, paymentHistoryRecord],
    pinPurpose: t('details.bank.pinPurpose'),
  });
  const { control, setFocus } = submission.form;
  return (
    <DetailsForm
      section="bank"
      submission={submission}
      listReviewRows={listUnmaskedRows}
      reviewWarning={t('details.bank.reviewWarning')}
    >
      <FormTextField
        control={control}
        name="accountName"
        label={t('details.bank.accountName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bsb')}
      />
      <FormTextField
        control={control}
        name="bsb"
        label={t('details.bank.bsb')}
        hint={t('details.bank.bsbHint')}
        autoComplete="off"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('details.bank.accountNumber')}
        hint={t('details.bank.accountNumberHint')}
        autoComplete="off"
        inputMode="numeric"
      />
    </DetailsForm>
  );
}
