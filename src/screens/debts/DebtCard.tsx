import { computeFinishDate, type Debt } from '@bluewren/contract/debts';
import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useDateFormatter } from '../../hooks/useDateFormatter';

function RepaymentProgress({ debt }: { debt: Debt }): ReactElement | null {
  const { t } = useTranslation();
  const { originalAmountCents, balanceCents } = debt;
  // Interest can take the balance above the original amount.
  if (originalAmountCents === null || originalAmountCents < balanceCents) {
    return null;
  }
  const repaidCents = originalAmountCents - balanceCents;
  return (
    <View style={styles.progress}>
      <ProgressBar
        tone="success"
        fraction={repaidCents / originalAmountCents}
        label={t('debts.progressLabel')}
      />
      <AppText variant="label" color="mutedText">
        {t('debts.progress', {
          repaid: formatMoney(repaidCents),
          original: formatMoney(originalAmountCents),
        })}
      </AppText>
    </View>
  );
}

export function DebtCard({ debt }: { debt: Debt }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const finishDate = computeFinishDate(debt);
  return (
    <Card title={debt.description}>
      <View accessible>
        <AppText variant="label" color="mutedText">
          {t('debts.balance')}
        </AppText>
        <AppText variant="amount">{formatMoney(debt.balanceCents)}</AppText>
      </View>
      <RepaymentProgress debt={debt} />
      <Divider />
      <DetailRow
        label={t('debts.rate')}
        value={t('debts.perFortnight', { amount: formatMoney(debt.repaymentPerFortnightCents) })}
      />
      <DetailRow
        label={t('debts.nextDeduction')}
        value={debt.nextDeduction ? formatDate(debt.nextDeduction) : t('debts.noDeduction')}
      />
      {finishDate && <DetailRow label={t('debts.finishDate')} value={formatDate(finishDate)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
