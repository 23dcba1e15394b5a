import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Page } from '../../components/page/Page';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { findLinkedFeature } from '../../navigation/links';
import type { ScreenProps } from '../../navigation/types';
import { parseTextBlocks, type TextBlock } from '../../services/news/textBlocks';
import { FeatureLinkButton } from '../messages/FeatureLinkButton';

function ArticleBlock({ kind, text }: TextBlock): ReactElement {
  switch (kind) {
    case 'heading':
      return (
        <AppText variant="heading" role="heading" style={styles.heading}>
          {text}
        </AppText>
      );
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <AppText aria-hidden weight="bold" color="brand">
            •
          </AppText>
          <AppText selectable style={styles.listItemText}>
            {text}
          </AppText>
        </View>
      );
    case 'paragraph':
      return <AppText selectable>{text}</AppText>;
  }
}

export function ArticleScreen({ route }: ScreenProps<'NewsArticle'>): ReactElement {
  const { article } = route.params;
  const { formatTimestamp } = useDateFormatter();
  const featureId = findLinkedFeature(article.link);
  return (
    <Page title={article.title} subtitle={formatTimestamp(article.publishedAt, 'full')}>
      <Card>
        {parseTextBlocks(article.body).map((block, index) => (
          <ArticleBlock key={index} {...block} />
        ))}
      </Card>
      {featureId && <FeatureLinkButton featureId={featureId} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8 },
  listItem: { flexDirection: 'row', gap: 10 },
  listItemText: { flex: 1 },
});
