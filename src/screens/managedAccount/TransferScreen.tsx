import {
  cardTransferSchema,
  getSourceBalanceCents,
  TRANSFER_DIRECTIONS,
} from '@bluewren/contract/cardTransfers';
import type { ManagedAccount } from '@bluewren/contract/managedAccount';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../../components/Card';
import type { ChoiceOption } from '../../components/form/choiceOption';
import { ConnectedButton } from '../../components/form/ConnectedButton';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FieldsPage } from '../../components/form/FieldsPage';
import { FormChoiceGroup } from '../../components/form/FormChoiceGroup';
import { FormMoneyField } from '../../components/form/FormMoneyField';
import { SubmissionNotice } from '../../components/form/SubmissionNotice';
import { useSubmissionForm } from '../../components/form/useSubmissionForm';
import { useRecord } from '../../hooks/useRecord';
import { managedAccountRecord } from '../../services/managedAccount/managedAccountRecord';
import { paymentHistoryRecord } from '../../services/payments/paymentHistoryRecord';
import { TransferSheet } from './TransferSheet';
import { useBalanceRefresh } from './useBalanceRefresh';

function listDirectionOptions(t: TFunction, account: ManagedAccount | null): ChoiceOption[] {
  return TRANSFER_DIRECTIONS.map((direction) => ({
    value: direction,
    label: t(`transfer.directions.${direction}`),
    description: account
      ? t(`transfer.available.${direction}`, {
          amount: formatMoney(getSourceBalanceCents(account, direction)),
        })
      : undefined,
  }));
}

export function TransferScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(managedAccountRecord);
  const account = record.data?.account ?? null;
  const submission = useSubmissionForm({
    path: '/card-transfers',
    schema: cardTransferSchema,
    defaultValues: {
      direction: account?.cardStatus === 'blocked' ? 'fromCard' : 'toCard',
      amountCents: '',
    },
    context: { account },
    affectedRecords: [managedAccountRecord, paymentHistoryRecord],
    pinPurpose: t('transfer.pinPurpose'),
  });
  const { control, getFieldState, handleSubmit, trigger } = submission.form;
  const { status } = submission.progress;
  const [reviewedTransfer, setReviewedTransfer] = useState(submission.attempt?.draft.value);
  const direction = useWatch({ control, name: 'direction' });
  useBalanceRefresh(submission.progress);

  // The amount's limit depends on the direction.
  useEffect(() => {
    if (getFieldState('amountCents').invalid) {
      void trigger('amountCents');
    }
  }, [direction, getFieldState, trigger]);

  const openSheet = handleSubmit((transfer) => {
    Keyboard.dismiss();
    submission.dismissResult();
    setReviewedTransfer(transfer);
  });

  return (
    <FieldsPage
      record={record}
      title={t('transfer.title')}
      subtitle={t('transfer.subtitle')}
      footer={
        <ConnectedButton
          label={status === 'sending' ? t('form.sending') : t('transfer.review')}
          isBusy={status === 'sending'}
          onPress={openSheet}
        />
      }
    >
      {!reviewedTransfer && <SubmissionNotice submission={submission} />}
      <Card>
        <FormChoiceGroup
          control={control}
          name="direction"
          role="radio"
          label={t('transfer.directionLabel')}
          options={listDirectionOptions(t, account)}
        />
      </Card>
      <Card>
        <FormMoneyField control={control} name="amountCents" label={t('transfer.amount')} />
      </Card>
      {reviewedTransfer && status !== 'accepted' && (
        <TransferSheet
          transfer={reviewedTransfer}
          account={account}
          submission={submission}
          onConfirm={() => submission.sendValue(reviewedTransfer)}
          onClose={() => setReviewedTransfer(undefined)}
        />
      )}
      <DiscardGuard submission={submission} />
    </FieldsPage>
  );
}
