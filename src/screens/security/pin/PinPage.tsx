import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../../components/Logo';
import { PAGE_GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/theme';

/** An opaque page with the logo and no header, for use outside a navigator. */
export function PinPage({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <SafeAreaView style={[styles.page, { backgroundColor }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <View style={styles.logo}>
          <Logo size={64} />
        </View>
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
