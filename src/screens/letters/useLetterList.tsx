import type { Letter } from '@bluewren/contract/letters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField';
import type { ListPageProps } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useCachedFileKeys } from '../../hooks/useCachedFileKeys';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { lettersRecord } from '../../services/letters/lettersRecord';
import { searchLetters } from '../../services/letters/searchLetters';
import { subscriptionRecord } from '../../services/letters/subscription';
import { LetterRow } from './LetterRow';
import { SubscriptionCard } from './SubscriptionCard';

/** The content of the Inbox's Letters section. */
export function useLetterList(): ListPageProps<Letter> {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const record = useRecord(lettersRecord);
  const subscription = useRecord(subscriptionRecord);
  const cachedFileKeys = useCachedFileKeys();
  const [query, setQuery] = useState('');
  const letters = record.data?.items ?? [];
  const emptyStateName = letters.length === 0 ? 'empty' : 'noMatch';
  const formatIssueDate = (letter: Letter): string => formatTimestamp(letter.issuedAt, 'long');

  async function refresh(): Promise<void> {
    await Promise.all([record.refresh(), subscription.refresh()]);
  }

  return {
    record: { ...record, refresh },
    skippedCount: record.data?.skippedCount,
    toolbar: (
      <>
        {subscription.data && <SubscriptionCard isSubscribed={subscription.data.subscribed} />}
        {letters.length > 0 && (
          <SearchField label={t('letters.search')} value={query} onChangeText={setQuery} />
        )}
      </>
    ),
    items: searchLetters(letters, query, formatIssueDate),
    initialRowCount: 5,
    getItemKey: (letter) => letter.id,
    renderItem: (letter) => (
      <LetterRow
        letter={letter}
        dateText={formatIssueDate(letter)}
        isDownloaded={cachedFileKeys?.has(letter.fileKey) ?? false}
      />
    ),
    emptyState: (
      <EmptyState
        icon={letters.length === 0 ? 'mail' : 'search'}
        title={t(`letters.${emptyStateName}.title`)}
        message={t(`letters.${emptyStateName}.message`)}
      />
    ),
  };
}
