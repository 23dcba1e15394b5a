import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientPanel } from '../../components/GradientPanel';
import { useTextLayout } from '../../hooks/useTextLayout';
import type { Gradient } from '../../theme/colors';
import { CARD_SHADOW } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

interface CardFaceProps extends PropsWithChildren {
  gradient: Gradient;
  title: string;
  /** Makes `title` the page's heading. */
  isPageTitle?: boolean;
  statusPill: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The drawn face of a concession or payment card. It grows with its text. */
export function CardFace({
  gradient,
  title,
  isPageTitle = false,
  statusPill,
  style,
  children,
}: CardFaceProps): ReactElement {
  const { isStacked } = useTextLayout();
  const backgroundColor = usePalette().onGradient;
  return (
    <GradientPanel gradient={gradient} style={[styles.face, style]}>
      <View style={[styles.watermark, { backgroundColor }]} />
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <AppText
          variant={isPageTitle ? 'title' : 'heading'}
          role={isPageTitle ? 'heading' : undefined}
          color="onGradient"
          style={styles.title}
        >
          {title}
        </AppText>
        {statusPill}
      </View>
      {children}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 216, justifyContent: 'space-between', gap: 16, boxShadow: CARD_SHADOW },
  watermark: {
    position: 'absolute',
    end: -60,
    bottom: -110,
    width: 260,
    height: 260,
    borderRadius: 130,
    opacity: 0.08,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  stackedHeader: { alignItems: 'flex-start', gap: 8 },
  title: { flexShrink: 1, maxWidth: '100%' },
});
