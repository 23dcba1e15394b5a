import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Gradient } from '../theme/colors';
import { CARD_RADIUS } from '../theme/metrics';
import { lightTheme } from '../theme/theme';

interface GradientPanelProps extends PropsWithChildren {
  gradient: Gradient;
  style?: StyleProp<ViewStyle>;
}

/** A dark card that looks the same in both themes. Its text uses the `onGradient` colour. */
export function GradientPanel({ gradient, style, children }: GradientPanelProps): ReactElement {
  const gradientId = useId();
  const [startColor, endColor] = gradient;
  return (
    <View style={[styles.panel, { backgroundColor: startColor }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, padding: 20, overflow: 'hidden' },
});
