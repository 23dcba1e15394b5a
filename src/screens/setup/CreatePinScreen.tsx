import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { AppHeader } from '../../components/page/AppHeader';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { PAGE_GUTTER, SECTION_GAP } from '../../theme/metrics';
import { NewPinEntry } from '../security/pin/NewPinEntry';
import { SetupProgress } from './SetupProgress';

export function CreatePinScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const cancelSetup = (): Promise<void> => session.cancelRegistration();
  useHardwareBack(true, cancelSetup);
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.page}>
      <AppHeader
        action={<IconButton icon="x" label={t('pin.cancelSetup')} onPress={cancelSetup} />}
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <SetupProgress step={2} />
        <View style={styles.entry}>
          <NewPinEntry title={t('pin.create')} onCreate={(pin) => session.createPin(pin)} />
        </View>
        <Notice icon="shield" message={t('pin.privacy')} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, paddingVertical: 18, gap: SECTION_GAP },
  entry: { flexGrow: 1, justifyContent: 'center' },
});
