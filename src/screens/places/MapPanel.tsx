import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../device/location';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDevice } from '../../hooks/useServices';
import { CARD_RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

interface MapPanelProps extends Omit<MapViewProps, 'isDark'> {
  /** Screen readers treat the map as one image, since the text beside it has the same content. */
  label: string;
  height: number;
}

/** Renders nothing in a build that has no map, or offline, where map tiles can't load. */
export function MapPanel({ label, height, ...mapProps }: MapPanelProps): ReactElement | null {
  const { MapView } = useDevice();
  const { palette, dark } = useAppTheme();
  const isOnline = useIsOnline();
  if (!MapView || !isOnline) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.panel, { height, borderColor: palette.divider }]}
    >
      <MapView {...mapProps} isDark={dark} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
});
