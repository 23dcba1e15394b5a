import { useTranslation } from 'react-i18next';
import type { FeatureId } from '../../navigation/destinations';

/** The label of a link to a feature, such as "Go to My details". */
export function useFeatureLinkLabel(featureId: FeatureId): string {
  const { t } = useTranslation();
  const screen = featureId === 'home' ? t('tabs.Home') : t(`features.${featureId}`);
  return t('messages.goTo', { screen });
}
