import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';

/** A button that is disabled while offline, with the note "Needs connection". */
export function ConnectedButton(props: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {!isOnline && (
        <View style={styles.note}>
          <Icon name="wifi-off" size={16} color="mutedText" />
          <AppText variant="label" weight="medium" color="mutedText" style={styles.noteText}>
            {t('common.needsConnection')}
          </AppText>
        </View>
      )}
      <Button {...props} isDisabled={props.isDisabled || !isOnline} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});
