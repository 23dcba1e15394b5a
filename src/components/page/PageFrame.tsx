import { useNavigation, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RecordState } from '../../hooks/useRecord';
import { PAGE_GUTTER } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { AppHeader } from './AppHeader';
import { ConnectionBanner } from './ConnectionBanner';

export interface PageFrameProps {
  headerAction?: ReactNode;
  /** Replaces the back button's default, which leaves the screen. `null` hides the button. */
  onBack?: (() => void) | null;
  /** Stays at the foot of the page, above the keyboard. */
  footer?: ReactNode;
  /** The record whose age the banner reports. */
  record?: RecordState<unknown>;
}

/** Header, connection banner and footer around content that does its own scrolling. */
export function PageFrame({
  headerAction,
  onBack,
  footer,
  record,
  children,
}: PropsWithChildren<PageFrameProps>): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { backgrounds } = useAppTheme();
  const navigatorState = navigation.getState();
  const isTab = navigatorState?.type === 'tab';
  const isRoot = isTab || navigatorState?.routes[0]?.key === route.key;
  const defaultOnBack = isRoot ? null : navigation.goBack;
  const safeAreaStyle = {
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, backgrounds.page]}>
      <AppHeader onBack={onBack === undefined ? defaultOnBack : onBack} action={headerAction} />
      <ConnectionBanner record={record} />
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: PAGE_GUTTER, paddingTop: 10, paddingBottom: 18, gap: 8 },
});
