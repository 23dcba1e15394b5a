import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import { useDevice } from '../../hooks/useServices';

const SUPPORT_NUMBER = '1800\u00a0737\u00a0732';

/** Points to 1800RESPECT in plain muted text, which does not draw the eye of someone nearby. */
export function SupportLine(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();

  function callSupport(): void {
    links
      .openUrl(`tel:${SUPPORT_NUMBER.replace(/\s/g, '')}`)
      .catch(() => showToast(t('changeReport.support.cannotCall')));
  }

  return (
    <View>
      <AppText variant="label" color="mutedText" align="center">
        {t('changeReport.support.message', { number: SUPPORT_NUMBER })}
      </AppText>
      <Button variant="text" label={t('changeReport.support.call')} onPress={callSupport} />
    </View>
  );
}
