import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_SHADOW, CONTROL_RADIUS } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface ListCardProps extends PropsWithChildren {
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The compact card of one list entry. It is a button when `onPress` is set. */
export function ListCard({
  onPress,
  accessibilityLabel,
  style,
  children,
}: ListCardProps): ReactElement {
  const cardStyle = [styles.card, useAppTheme().backgrounds.card, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 16,
    paddingVertical: 14,
    boxShadow: CARD_SHADOW,
  },
});
