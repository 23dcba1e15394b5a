import type { Timestamp } from './dates';

export interface NewsItem {
  id: string;
  title: string;
  /** Plain text, a paragraph on each line. `## ` starts a heading and `- ` a list item. */
  body: string;
  publishedAt: Timestamp;
  /** The name of a related screen, as the agency wrote it. */
  link: string | null;
}
