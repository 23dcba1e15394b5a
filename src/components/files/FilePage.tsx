import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalFile, type FileSource } from '../../hooks/useLocalFile';
import { useDevice } from '../../hooks/useServices';
import { useTextLayout } from '../../hooks/useTextLayout';
import { shareLocalFile } from '../../services/files/sharing';
import { PAGE_GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useToast } from '../overlays/ToastProvider';
import { PageFrame } from '../page/PageFrame';
import { FileContent } from './FileContent';

interface FilePageProps {
  source: FileSource;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
}

/** A page that shows one PDF or image, with a share button. */
export function FilePage({ source, title, subtitle, footer }: FilePageProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const borderColor = usePalette().divider;
  // The heading does not scroll, so with large text it shrinks to leave room for the document.
  const isCompact = useTextLayout().isStacked;
  const file = useLocalFile(source);
  const { location } = file;

  function shareFile(path: string): void {
    shareLocalFile(device, { path, title, mime: source.mime }).catch(() =>
      showToast(t('files.shareFailed')),
    );
  }

  const shareButton = location && (
    <IconButton icon="share" label={t('files.share')} onPress={() => shareFile(location.path)} />
  );
  return (
    <PageFrame headerAction={shareButton} footer={footer}>
      <View style={[styles.heading, { borderColor }]}>
        <AppText
          variant={isCompact ? 'caption' : 'heading'}
          weight="bold"
          role="heading"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle !== undefined && !isCompact && (
          <AppText variant="label" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      <FileContent key={location?.uri} file={file} mime={source.mime} label={title} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_GUTTER, paddingVertical: 12, borderBottomWidth: 1 },
});
