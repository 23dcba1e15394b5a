import { formatMoney } from '@bluewren/contract/money';
import type { Payment } from '@bluewren/contract/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Pill } from '../../../components/Pill';
import {
  listBreakdownLines,
  type BreakdownLine,
  type LineChange,
} from '../../../services/payments/paymentChange';

interface LineGroupProps {
  lines: BreakdownLine[];
  lineChanges: LineChange[];
}

interface BreakdownCardProps {
  payment: Payment;
  lineChanges: LineChange[];
  totalLabel: string;
}

function ChangePill({ change }: { change: LineChange }): ReactElement {
  const { t } = useTranslation();
  const tone = change.differenceCents < 0 ? 'warning' : 'success';
  return <Pill tone={tone} label={t(`paymentChange.badges.${change.kind}`)} />;
}

function LineGroup({ lines, lineChanges }: LineGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {lines.map((line, index) => {
        const change = lineChanges.find(({ label }) => label === line.label);
        return (
          <View key={index} style={styles.line}>
            <DetailRow
              label={line.label ?? t('paymentDetail.remainder')}
              labelAccessory={change && <ChangePill change={change} />}
              value={formatMoney(line.amountCents)}
            />
            {line.note !== undefined && (
              <AppText variant="caption" color="mutedText">
                {line.note}
              </AppText>
            )}
          </View>
        );
      })}
      {lines.length > 0 && <Divider bold />}
    </>
  );
}

/** Entitlements, then deductions, then the lines that the last payment had and this one lacks. */
export function BreakdownCard({
  payment,
  lineChanges,
  totalLabel,
}: BreakdownCardProps): ReactElement | null {
  const { t } = useTranslation();
  const lines = listBreakdownLines(payment);
  if (lines.length === 0) {
    return null;
  }
  const endedLines = lineChanges
    .filter(({ label }) => !lines.some((line) => line.label === label))
    .map(({ label }) => ({ label, amountCents: 0 }));
  return (
    <Card title={t('paymentDetail.breakdown')}>
      <LineGroup lines={lines.filter((line) => line.amountCents >= 0)} lineChanges={lineChanges} />
      <LineGroup lines={lines.filter((line) => line.amountCents < 0)} lineChanges={lineChanges} />
      <LineGroup lines={endedLines} lineChanges={lineChanges} />
      <DetailRow isTotal label={totalLabel} value={formatMoney(payment.amountCents)} />
    </Card>
  );
}

const styles = StyleSheet.create({ line: { gap: 4 } });
