import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/fields/SearchField';
import { NavigationRow } from '../../components/NavigationRow';
import { Page } from '../../components/page/Page';
import { EmptyState } from '../../components/states/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import type { ScreenProps } from '../../navigation/types';
import { searchAnswers } from '../../services/help/searchAnswers';
import { ContactCard } from './ContactCard';
import { TopicCard } from './TopicCard';
import { listTopics, TOPIC_CATEGORIES, type TopicCategory, type TopicId } from './topics';
import { useAgencyContacts } from './useAgencyContacts';

type CategoryFilter = TopicCategory | 'all';

const CATEGORY_FILTERS: CategoryFilter[] = ['all', ...TOPIC_CATEGORIES];
/** Enough topics to fill a phone's viewport. */
const FIRST_FRAME_TOPIC_COUNT = 7;

function HelpPage({ linkedTopicId }: { linkedTopicId?: TopicId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactsState = useAgencyContacts();
  const isFirstFrame = useIsFirstFrame();
  const scrollRef = useRef<ScrollView>(null);
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<CategoryFilter>('all');

  const isSearching = searchText.trim() !== '';
  // The linked topic comes first, so that its answer is visible without scrolling.
  const allTopics = useMemo(
    () =>
      listTopics(t).sort(
        (first, second) => Number(second.id === linkedTopicId) - Number(first.id === linkedTopicId),
      ),
    [t, linkedTopicId],
  );
  const topics = isSearching
    ? searchAnswers(allTopics, searchText)
    : allTopics.filter((topic) => category === 'all' || topic.category === category);
  const mountedTopics = isFirstFrame ? topics.slice(0, FIRST_FRAME_TOPIC_COUNT) : topics;
  useAnnouncement(isSearching ? t('help.resultCount', { total: topics.length }) : undefined);

  return (
    <Page
      title={t('features.help')}
      subtitle={t('help.subtitle')}
      scrollRef={scrollRef}
      titleAccessory={
        <Chip
          icon="phone"
          label={t('help.contact.shortcut')}
          onPress={() => scrollRef.current?.scrollToEnd({ animated: false })}
        />
      }
    >
      <SearchField label={t('help.search')} value={searchText} onChangeText={setSearchText} />
      {!isSearching && (
        <>
          <NavigationRow
            icon="activity"
            title={t('help.connection.title')}
            subtitle={t('help.connection.hint')}
            onPress={() => navigation.navigate('ConnectionCheck')}
          />
          <ChipGroup
            label={t('help.categoryLabel')}
            options={CATEGORY_FILTERS.map((value) => ({
              value,
              label: t(`help.categories.${value}`),
            }))}
            value={category}
            onChange={setCategory}
          />
        </>
      )}
      <View style={styles.topics}>
        {mountedTopics.map((topic) => (
          <TopicCard
            key={topic.id}
            topic={topic}
            contacts={contactsState.contacts}
            isInitiallyExpanded={topic.id === linkedTopicId}
          />
        ))}
        {topics.length === 0 && (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('help.noMatch.title')}
            message={t('help.noMatch.message')}
          />
        )}
      </View>
      {!isFirstFrame && <ContactCard {...contactsState} />}
    </Page>
  );
}

export function HelpScreen({ route }: ScreenProps<'Help'>): ReactElement {
  const topicId = route.params?.topicId;
  return <HelpPage key={topicId} linkedTopicId={topicId} />;
}

const styles = StyleSheet.create({ topics: { gap: 10 } });
