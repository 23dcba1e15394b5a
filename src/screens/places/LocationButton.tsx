import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { PositionStatus } from './usePositionRequest';

interface LocationButtonProps {
  status: PositionStatus;
  onPress(): void;
}

/** The only trigger of the location prompt, so the reason is always on screen before it. */
export function LocationButton({ status, onPress }: LocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const palette = usePalette();
  const isPending = status === 'pending';
  const failure = status === 'denied' || status === 'unavailable' ? status : undefined;
  useAnnouncement(failure && t(`places.location.${failure}.title`));
  return (
    <>
      <Touchable aria-busy={isPending} disabled={isPending} onPress={onPress} style={styles.target}>
        <RowContent
          icon="navigation"
          title={t(isPending ? 'places.location.pending' : 'places.location.use')}
          subtitle={t('places.location.reason')}
          trailing={isPending && <ActivityIndicator aria-hidden color={palette.brand} />}
        />
      </Touchable>
      {failure && (
        <Notice
          tone="warning"
          title={t(`places.location.${failure}.title`)}
          message={t(`places.location.${failure}.message`)}
        >
          {failure === 'denied' && (
            <Touchable onPress={() => links.openAppSettings()} style={[styles.target, styles.link]}>
              <AppText variant="label" weight="semibold" color="warning" style={styles.linkText}>
                {t('common.openSettings')}
              </AppText>
            </Touchable>
          )}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { marginBottom: -12 },
  linkText: { textDecorationLine: 'underline' },
});
