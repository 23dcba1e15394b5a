import { applyTransfer, type CardTransfer } from '@bluewren/contract/cardTransfers';
import type { ManagedAccount } from '@bluewren/contract/managedAccount';
import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { DetailRow } from '../../components/DetailRow';
import { SubmissionNotice } from '../../components/form/SubmissionNotice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SummaryRows } from '../../components/form/SummaryRows';
import { Sheet } from '../../components/overlays/Sheet';
import type { SenderState } from '../../services/submissions/FormSender';
import { describeTransfer } from './describeTransfer';

interface TransferSheetProps {
  transfer: CardTransfer;
  account: ManagedAccount | null;
  submission: SenderState<unknown>;
  onConfirm(): void;
  onClose(): void;
}

export function TransferSheet({
  transfer,
  account,
  submission,
  onConfirm,
  onClose,
}: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  // Once the transfer has been sent, `account` may already include it.
  const isUnsent = !submission.attempt && submission.progress.status === 'idle';
  const projectedAccount = account && isUnsent ? applyTransfer(account, transfer) : null;
  return (
    <Sheet title={t('transfer.confirmTitle')} onClose={onClose}>
      <SummaryRows rows={describeTransfer(transfer, t).rows} />
      {projectedAccount && (
        <>
          <Divider />
          <DetailRow
            label={t('transfer.cardBalanceAfter')}
            value={formatMoney(projectedAccount.cardBalanceCents)}
          />
          <DetailRow
            label={t('transfer.managedBalanceAfter')}
            value={formatMoney(projectedAccount.balanceCents)}
          />
        </>
      )}
      <SubmissionNotice submission={submission} />
      <SubmitButton submission={submission} label={t('transfer.send')} onPress={onConfirm} />
    </Sheet>
  );
}
