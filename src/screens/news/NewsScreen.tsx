import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { newsRecord } from '../../services/news/newsRecord';
import { ArticleCard, LatestArticleCard } from './ArticleCard';

export function NewsScreen({ navigation }: ScreenProps<'News'>): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(newsRecord);
  const articles = record.data?.items ?? [];
  return (
    <ListPage
      title={t('features.news')}
      subtitle={t('news.subtitle')}
      record={record}
      items={articles}
      skippedCount={record.data?.skippedCount}
      initialRowCount={6}
      getItemKey={(article) => article.id}
      renderItem={(article) => {
        const ItemCard = article === articles[0] ? LatestArticleCard : ArticleCard;
        return (
          <ItemCard
            article={article}
            onPress={() => navigation.navigate('NewsArticle', { article })}
          />
        );
      }}
      emptyState={
        <EmptyState
          icon="book-open"
          title={t('news.empty.title')}
          message={t('news.empty.message')}
        />
      }
    />
  );
}
