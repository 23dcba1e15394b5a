import { formatMoney } from '@bluewren/contract/money';
import type { Payment } from '@bluewren/contract/payments';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useSessionState } from '../../../hooks/useSessionState';
import { createChartBars, type ChartBar } from '../../../services/payments/chartBars';
import type { HistoryQuery } from '../../../services/payments/historyFilter';
import { getNetCents, sumCashFlow } from '../../../services/payments/historyRows';
import type { PaymentHistory } from '../../../services/payments/PaymentHistory';
import type { Palette } from '../../../theme/colors';
import { PAGE_GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/theme';
import { describeTotal } from './chartText';
import { PaymentChart } from './PaymentChart';

interface SummaryCardProps {
  history: PaymentHistory;
  query: HistoryQuery;
  /** The rows that `query` selects. */
  payments: Payment[];
  onSelectBar(bar: ChartBar): void;
}

const CHART_INSET = 13;
/** Twelve bars of 24, the smallest touch target that WCAG 2.2 allows. */
const MIN_FULL_YEAR_CHART_WIDTH = 288;

function LegendItem({ color, label }: { color: keyof Palette; label: string }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: usePalette()[color] }]} />
      <AppText variant="caption" color="mutedText" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

function TotalAnnouncement({ message }: { message: string }): null {
  const isUnlocked = useSessionState().status === 'unlocked';
  // The screen stays mounted behind other screens and the PIN, where it must not speak an amount.
  useAnnouncement(useIsFocused() && isUnlocked ? message : undefined);
  return null;
}

/** The total and the bar chart of the listed rows. */
export const SummaryCard: ComponentType<SummaryCardProps> = memo(function SummaryCard({
  history,
  query,
  payments,
  onSelectBar,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const margin = Math.max(insets.left, insets.right) + PAGE_GUTTER + CHART_INSET;
  const chartWidth = useWindowDimensions().width - 2 * margin;
  const maxBarCount = chartWidth < MIN_FULL_YEAR_CHART_WIDTH ? 9 : 12;
  const bars = createChartBars(history, query, payments, maxBarCount);
  const cashFlow = sumCashFlow(payments, query.today);
  const { incomingCents, outgoingCents } = cashFlow;
  const label = describeTotal(t, useDateFormatter(), query);
  const total = formatMoney(getNetCents(cashFlow));
  return (
    <Card style={styles.card}>
      <TotalAnnouncement message={`${label}, ${total}`} />
      <View accessible role="heading" aria-label={`${label}, ${total}`} style={styles.row}>
        <AppText variant="label" color="mutedText" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="heading">{total}</AppText>
      </View>
      {bars.length > 1 && <PaymentChart bars={bars} width={chartWidth} onSelectBar={onSelectBar} />}
      {incomingCents !== 0 && outgoingCents !== 0 && (
        <View style={styles.row}>
          <LegendItem
            color="brand"
            label={t('payments.incoming', { amount: formatMoney(incomingCents) })}
          />
          <LegendItem
            color="fieldOutline"
            label={t('payments.outgoing', { amount: formatMoney(-outgoingCents) })}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 15 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
