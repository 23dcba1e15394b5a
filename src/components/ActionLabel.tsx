import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ActionLabelProps {
  label: string;
  color?: keyof Palette;
}

/** Names what a press on the surrounding card does. It is not a control itself. */
export function ActionLabel({ label, color = 'brand' }: ActionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" weight="semibold" color={color} style={styles.text}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={16} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  text: { flexShrink: 1 },
});
