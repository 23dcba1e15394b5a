import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import type { UploadProgress } from '../../../services/uploads/uploadDocuments';

export function PageProgress({ pageNumber, pageCount, fraction }: UploadProgress): ReactElement {
  const { t } = useTranslation();
  const label = fraction < 1 ? t('pages.sending', { pageNumber, pageCount }) : t('pages.allSent');
  return (
    <View style={styles.progress}>
      <AppText variant="label" color="mutedText">
        {label}
      </AppText>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
