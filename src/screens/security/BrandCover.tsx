import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { usePalette } from '../../theme/theme';

/** The logo on an opaque ground that fills the window. */
export function BrandCover(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().page;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}
    >
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
