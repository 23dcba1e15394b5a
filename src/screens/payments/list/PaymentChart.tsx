import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { ChartBar } from '../../../services/payments/chartBars';
import { usePalette } from '../../../theme/theme';
import { describeBar, getAxisLabel } from './chartText';

interface PaymentChartProps {
  bars: ChartBar[];
  width: number;
  onSelectBar(bar: ChartBar): void;
}

const PLOT_HEIGHT = 78;
const MIN_SEGMENT_HEIGHT = 3;
/** Upper estimate for the `barLabel` variant, which does not scale with the system font. */
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 6;

export function PaymentChart({ bars, width, onSelectBar }: PaymentChartProps): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const palette = usePalette();
  const maxCents = Math.max(
    ...bars.flatMap((bar) => [
      bar.incomingCents + Math.max(bar.upcomingCents, 0),
      -bar.outgoingCents,
    ]),
  );
  const hasIncoming = bars.some((bar) => bar.incomingCents > 0 || bar.upcomingCents > 0);
  const labels = bars.map((bar) => getAxisLabel(dateFormatter, bar.period));
  const labelWidth =
    Math.max(...labels.map((label) => label.length)) * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const labelInterval = Math.ceil(labelWidth / (width / bars.length));

  function renderSegment(cents: number, style: ViewStyle): ReactElement | null {
    const height = Math.max(MIN_SEGMENT_HEIGHT, (cents / maxCents) * PLOT_HEIGHT);
    return cents > 0 ? <View style={[styles.segment, { height }, style]} /> : null;
  }

  return (
    <View role="group" aria-label={t('payments.chart')} style={[styles.chart, { width }]}>
      {bars.map((bar, index) => (
        <Touchable
          key={bar.period.from}
          aria-label={describeBar(t, dateFormatter, bar)}
          disabled={bar.rowCount === 0 && bar.upcomingCents === 0}
          onPress={() => onSelectBar(bar)}
          style={styles.bar}
        >
          <View style={styles.plot}>
            {hasIncoming && (
              <View style={styles.column}>
                {renderSegment(bar.upcomingCents, {
                  backgroundColor: palette.brandTint,
                  borderColor: palette.brand,
                  borderStyle: 'dashed',
                  borderWidth: 1,
                })}
                {renderSegment(bar.incomingCents, { backgroundColor: palette.brand })}
              </View>
            )}
            {renderSegment(-bar.outgoingCents, {
              flex: 1,
              backgroundColor: hasIncoming ? palette.fieldOutline : palette.brand,
            })}
            {bar.incomingCents === 0 && bar.outgoingCents === 0 && bar.upcomingCents <= 0 && (
              <View style={[styles.baseline, { backgroundColor: palette.divider }]} />
            )}
          </View>
          {(bars.length - 1 - index) % labelInterval === 0 && (
            <AppText
              variant="barLabel"
              weight="regular"
              color="mutedText"
              align="center"
              style={{ width: labelWidth + LABEL_GAP }}
            >
              {labels[index]}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', flexDirection: 'row' },
  bar: { flex: 1, alignItems: 'center', gap: 4 },
  plot: {
    width: '70%',
    maxWidth: 56,
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
  },
  column: { flex: 1, gap: 2 },
  segment: { borderRadius: 6 },
  baseline: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: MIN_SEGMENT_HEIGHT,
    borderRadius: MIN_SEGMENT_HEIGHT,
  },
});
