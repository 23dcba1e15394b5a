import type { NewsItem } from '@bluewren/contract/news';
import type { ScreenLoaders } from '../../navigation/types';
import { ArticleScreen } from './ArticleScreen';
import { NewsScreen } from './NewsScreen';

export type NewsRoutes = { News: undefined; NewsArticle: { article: NewsItem } };

export const newsScreens: ScreenLoaders<NewsRoutes> = {
  News: () => NewsScreen,
  NewsArticle: () => ArticleScreen,
};
