import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTextLayout } from '../../hooks/useTextLayout';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface SourceButtonProps {
  icon: IconName;
  label: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function SourceButton({
  icon,
  label,
  isBusy,
  isDisabled,
  onPress,
}: SourceButtonProps): ReactElement {
  const palette = usePalette();
  const { isStacked } = useTextLayout();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isStacked ? styles.row : styles.tile,
        { backgroundColor: palette.brandTint },
      ]}
    >
      <View aria-hidden style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator color={palette.brand} />
        ) : (
          <Icon name={icon} size={22} color="brand" />
        )}
      </View>
      <AppText
        variant="label"
        weight="semibold"
        color="brand"
        align={isStacked ? 'start' : 'center'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: 12, borderRadius: CONTROL_RADIUS, alignItems: 'center' },
  row: { flexDirection: 'row', paddingHorizontal: 12, gap: 10 },
  tile: { flex: 1, paddingHorizontal: 8, gap: 6 },
  icon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
});
