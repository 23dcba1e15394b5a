import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../../components/Logo';
import { useTextLayout } from '../../../hooks/useTextLayout';
import { PAGE_GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/theme';

/** In a shorter window, relative to the text size, the logo would push the keypad off screen. */
const MIN_HEIGHT_WITH_LOGO = 620;

/** An opaque page with the logo and no header, for use outside a navigator. */
export function PinPage({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = usePalette().page;
  const hasLogo = useWindowDimensions().height / useTextLayout().fontScale >= MIN_HEIGHT_WITH_LOGO;
  return (
    <SafeAreaView style={[styles.page, { backgroundColor }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <View style={styles.logo}>{hasLogo && <Logo size={64} />}</View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, paddingVertical: 12, gap: 22 },
  logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  body: { flexGrow: 2, gap: 20 },
});
