import type { Letter } from '@bluewren/contract/letters';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useAccount } from '../../hooks/useAccount';
import { useCachedFileKeys } from '../../hooks/useCachedFileKeys';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { lettersRecord } from '../../services/letters/lettersRecord';
import { searchLetters } from '../../services/letters/searchLetters';
import { subscriptionRecord } from '../../services/letters/subscription';
import { prefetchRecord } from '../../services/records/recordQueries';
import { LetterRow } from './LetterRow';
import { SubscriptionCard } from './SubscriptionCard';

export function LetterListPage({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const account = useAccount();
  const record = useRecord(lettersRecord);
  const subscription = useRecord(subscriptionRecord);
  const cachedFileKeys = useCachedFileKeys();
  const [query, setQuery] = useState('');
  const letters = record.data?.items ?? [];
  const emptyStateName = letters.length === 0 ? 'empty' : 'noMatch';
  const formatIssueDate = (letter: Letter): string => formatTimestamp(letter.issuedAt, 'long');

  // A tab stays mounted, so only its focus can revalidate a list that has become stale.
  useFocusEffect(useCallback(() => void prefetchRecord(account, lettersRecord), [account]));

  async function refresh(): Promise<void> {
    await Promise.all([record.refresh(), subscription.refresh()]);
  }

  return (
    <ListPage
      title={title}
      record={{ ...record, refresh }}
      skippedCount={record.data?.skippedCount}
      toolbar={
        <>
          {tabs}
          {subscription.data && <SubscriptionCard isSubscribed={subscription.data.subscribed} />}
          {letters.length > 0 && (
            <SearchField label={t('letters.search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      items={searchLetters(letters, query, formatIssueDate)}
      getItemKey={(letter) => letter.id}
      renderItem={(letter) => (
        <LetterRow
          letter={letter}
          dateText={formatIssueDate(letter)}
          isDownloaded={cachedFileKeys?.has(letter.fileKey) ?? false}
        />
      )}
      emptyState={
        <EmptyState
          icon={letters.length === 0 ? 'mail' : 'search'}
          title={t(`letters.${emptyStateName}.title`)}
          message={t(`letters.${emptyStateName}.message`)}
        />
      }
    />
  );
}
