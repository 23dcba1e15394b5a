import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FilePage } from '../../components/files/FilePage';
import { IconButton } from '../../components/IconButton';
import type { FileSource } from '../../hooks/useLocalFile';
import type { ScreenProps } from '../../navigation/types';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactElement {
  const { title, files, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const pager = files.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        variant="tinted"
        label={t('files.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <AppText weight="semibold" align="center" aria-live="polite" style={styles.position}>
        {t('files.filePosition', { fileNumber: index + 1, fileCount: files.length })}
      </AppText>
      <IconButton
        icon="chevron-right"
        variant="tinted"
        label={t('files.next')}
        isDisabled={index === files.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </View>
  );
  return <FilePage source={files[index] as FileSource} title={title} footer={pager} />;
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -4 },
  position: { flex: 1 },
});
