import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { PAGE_GUTTER, SECTION_GAP } from '../../theme/metrics';
import { WelcomeIllustration } from './WelcomeIllustration';

const MIN_ILLUSTRATION_SIZE = 150;
const MAX_ILLUSTRATION_SIZE = 314;
/** The height of everything except the illustration, at the default text size. */
const RESERVED_HEIGHT = 510;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { nativeName } = useLanguage();
  const { width, height } = useWindowDimensions();
  const illustrationSize = Math.min(
    Math.max(height - RESERVED_HEIGHT, MIN_ILLUSTRATION_SIZE),
    width - 2 * PAGE_GUTTER,
    MAX_ILLUSTRATION_SIZE,
  );
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.language}>
          <Chip
            icon="globe"
            label={nativeName}
            accessibilityLabel={t('welcome.language', { name: nativeName })}
            onPress={() => navigation.navigate('Language')}
          />
        </View>
        <View style={styles.introduction}>
          <WelcomeIllustration size={illustrationSize} />
          <AppText variant="display" role="heading" align="center">
            {t('common.appName')}
          </AppText>
          <AppText color="mutedText" align="center" style={styles.explanation}>
            {t('welcome.explanation')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Notice message={t('welcome.requirements')} />
          <Button label={t('welcome.setUp')} onPress={() => navigation.navigate('Registration')} />
          <Button
            variant="outlined"
            label={t('features.help')}
            onPress={() => navigation.navigate('Help')}
          />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, padding: PAGE_GUTTER },
  language: { alignItems: 'flex-end' },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingBottom: 28 },
  explanation: { alignSelf: 'center', width: '100%', maxWidth: 310 },
  actions: { gap: SECTION_GAP },
});
