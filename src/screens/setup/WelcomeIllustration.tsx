import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Logo } from '../../components/Logo';
import { usePalette } from '../../theme/theme';

/** Clockwise from the top. */
const RING_ICONS: IconName[] = ['dollar-sign', 'credit-card', 'mail', 'camera', 'users'];

/** The logo inside a ring of feature icons, in a square of side `size`. */
export function WelcomeIllustration({ size }: { size: number }): ReactElement {
  const ringColor = usePalette().brand;
  const iconSize = Math.round(size * 0.205);
  const radius = (size - iconSize) / 2;
  return (
    <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.layer}>
        <Circle
          cx="50%"
          cy="50%"
          r={radius}
          fill="none"
          stroke={ringColor}
          strokeOpacity={0.35}
          strokeDasharray="3 3"
        />
      </Svg>
      <Logo size={Math.round(size * 0.37)} />
      {RING_ICONS.map((icon, index) => {
        const angle = (2 * Math.PI * index) / RING_ICONS.length;
        const transform = [
          { translateX: radius * Math.sin(angle) },
          { translateY: -radius * Math.cos(angle) },
        ];
        return (
          <View key={icon} style={[styles.layer, { transform }]}>
            <IconCircle icon={icon} size={iconSize} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
