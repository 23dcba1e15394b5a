import type { NewsItem } from '@bluewren/contract/news';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionLabel } from '../../components/ActionLabel';
import { AppText } from '../../components/AppText';
import { GradientPanel } from '../../components/GradientPanel';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { FeatureId } from '../../navigation/destinations';
import { findLinkedFeature } from '../../navigation/links';
import { findFirstParagraph } from '../../services/news/textBlocks';
import { gradients } from '../../theme/colors';
import { tileIcons } from '../home/featureGroups';

interface ArticleCardProps {
  article: NewsItem;
  onPress(): void;
}

const iconsByFeature: Partial<Record<FeatureId, IconName>> = tileIcons;

export function ArticleCard({ article, onPress }: ArticleCardProps): ReactElement {
  const { formatTimestamp } = useDateFormatter();
  const featureId = findLinkedFeature(article.link);
  return (
    <NavigationRow
      icon={(featureId && iconsByFeature[featureId]) ?? tileIcons.news}
      title={article.title}
      subtitle={formatTimestamp(article.publishedAt, 'long')}
      onPress={onPress}
    />
  );
}

export function LatestArticleCard({ article, onPress }: ArticleCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  return (
    <Touchable onPress={onPress}>
      <GradientPanel gradient={gradients.brand} style={styles.panel}>
        <View style={styles.dateRow}>
          <AppText variant="label" weight="medium" color="onGradient">
            {formatTimestamp(article.publishedAt, 'long')}
          </AppText>
          <Pill label={t('news.latest')} />
        </View>
        <AppText variant="title" color="onGradient">
          {article.title}
        </AppText>
        <AppText color="onGradient" numberOfLines={6}>
          {findFirstParagraph(article.body)}
        </AppText>
        <ActionLabel label={t('news.readArticle')} color="onGradient" />
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
