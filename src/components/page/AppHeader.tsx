import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';

interface AppHeaderProps {
  onBack?: (() => void) | null;
  action?: ReactNode;
}

export const AppHeader: ComponentType<AppHeaderProps> = memo(function AppHeader({
  onBack,
  action,
}: AppHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top + 6;
  return (
    <View
      style={[
        styles.header,
        { paddingTop, backgroundColor: palette.bar, borderBottomColor: palette.divider },
      ]}
    >
      <View style={styles.slot}>
        {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      </View>
      <View style={styles.brand}>
        <Logo size={30} />
        <AppText variant="wordmark">{t('common.appName')}</AppText>
      </View>
      <View style={styles.slot}>{action}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingBottom: 5,
    borderBottomWidth: 1,
  },
  slot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
