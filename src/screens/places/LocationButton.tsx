import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useServices';
import { useTextLayout } from '../../hooks/useTextLayout';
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
  const { isStacked } = useTextLayout();
  const isPending = status === 'pending';
  const failure = status === 'denied' || status === 'unavailable' ? status : undefined;
  useAnnouncement(failure && t(`places.location.${failure}.title`));
  return (
    <>
      <Touchable aria-busy={isPending} disabled={isPending} onPress={onPress} style={styles.button}>
        {!isStacked && <IconCircle icon="navigation" />}
        <View style={styles.text}>
          <AppText weight="semibold" color="brand" style={isStacked && styles.linkText}>
            {t(isPending ? 'places.location.pending' : 'places.location.use')}
          </AppText>
          <AppText variant="label" color="mutedText">
            {t('places.location.reason')}
          </AppText>
        </View>
        {isPending && <ActivityIndicator aria-hidden color={palette.brand} />}
      </Touchable>
      {failure && (
        <Notice
          tone="warning"
          title={t(`places.location.${failure}.title`)}
          message={t(`places.location.${failure}.message`)}
        >
          {failure === 'denied' && (
            <Touchable onPress={() => links.openAppSettings()} style={styles.link}>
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
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  // The touch target extends into the notice's bottom padding.
  link: { paddingVertical: 14, marginBottom: -12 },
  linkText: { textDecorationLine: 'underline' },
});
