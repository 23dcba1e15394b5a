import type { FileMime } from '@bluewren/contract/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { RenderFailure } from '../../device/file';
import type { LocalFileState } from '../../hooks/useLocalFile';
import { hasErrorKind } from '../../services/api/ApiError';
import { PAGE_GUTTER } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { EmptyState } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { DocumentView } from './DocumentView';

interface FileContentProps {
  file: LocalFileState;
  mime: FileMime;
  label: string;
}

function DownloadStatus({ file }: { file: LocalFileState }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorKind(file.error, 'offline')) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('files.notDownloaded.title')}
        message={t('files.notDownloaded.message')}
      >
        <Button
          variant="outlined"
          icon="refresh-cw"
          label={t('common.tryAgain')}
          onPress={file.retry}
        />
      </EmptyState>
    );
  }
  if (file.error) {
    return <ErrorState error={file.error} onRetry={file.retry} />;
  }
  return (
    <>
      <AppText color="mutedText" align="center">
        {t('files.opening')}
      </AppText>
      <ProgressBar fraction={file.progress} label={t('files.opening')} />
    </>
  );
}

/** The document, or why it cannot be shown yet. */
export function FileContent({ file, mime, label }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<RenderFailure | null>(null);
  if (file.location && !failure) {
    return <DocumentView uri={file.location.uri} mime={mime} label={label} onError={setFailure} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.status}>
      {failure ? (
        <EmptyState
          icon={failure === 'passwordRequired' ? 'lock' : 'alert-circle'}
          tone="warning"
          title={t(`files.${failure}.title`)}
          message={t(`files.${failure}.message`)}
        />
      ) : (
        <DownloadStatus file={file} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', padding: PAGE_GUTTER, gap: 12 },
});
