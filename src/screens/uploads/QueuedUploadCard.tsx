import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListCard } from '../../components/ListCard';
import { RowContent } from '../../components/RowContent';
import { UploadStatus, type UploadStatusProps } from './UploadStatus';

interface QueuedUploadCardProps extends UploadStatusProps {
  title: string;
  subtitle: string;
  onRetry(): void;
  onRemove(): void;
}

export function QueuedUploadCard(props: QueuedUploadCardProps): ReactElement {
  const { upload, title } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = upload.failure?.cause;
  return (
    <ListCard style={styles.card}>
      <RowContent icon="upload-cloud" title={title} subtitle={props.subtitle} />
      <UploadStatus upload={upload} progress={props.progress} />
      <View style={styles.actions}>
        {(cause === 'triesExhausted' || cause === 'refused') && (
          <Chip icon="refresh-cw" label={t('uploads.retry')} onPress={props.onRetry} />
        )}
        {cause === 'refused' || cause === 'invalidDocument' ? (
          <Chip
            icon="edit-2"
            label={t('uploads.edit')}
            onPress={() => navigation.navigate('EditUpload', { upload })}
          />
        ) : (
          <Chip
            icon="eye"
            label={t('uploads.view')}
            onPress={() =>
              navigation.navigate('FileViewer', { title, files: upload.content.documents })
            }
          />
        )}
        <Chip icon="trash-2" label={t('uploads.remove.action')} onPress={props.onRemove} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
