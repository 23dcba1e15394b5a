import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { MonthHeading } from '../../../services/payments/historyRows';

export function MonthHeadingRow({ heading }: { heading: MonthHeading }): ReactElement {
  const month = useDateFormatter().formatDate(`${heading.month}-01`, 'monthYear');
  const total = formatMoney(heading.totalCents);
  return (
    <View accessible role="heading" aria-label={`${month}, ${total}`} style={styles.row}>
      <AppText variant="label" weight="semibold" color="mutedText" style={styles.month}>
        {month}
      </AppText>
      <AppText variant="label" weight="semibold" color="mutedText" isNumeric>
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  month: { flexShrink: 1 },
});
