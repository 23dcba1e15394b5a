import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_RADIUS, CARD_SHADOW } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { AppText } from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title row, such as a status pill. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, accessory, style, children }: CardProps): ReactElement {
  const { backgrounds } = useAppTheme();
  return (
    <View style={[styles.card, backgrounds.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 20, gap: 12, boxShadow: CARD_SHADOW },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  title: { flexShrink: 1 },
});
