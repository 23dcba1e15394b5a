import { formatLocality, type Locality, type PlaceSearchResult } from '@bluewren/contract/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { EmptyState } from '../../components/states/EmptyState';
import { IncompleteListNotice } from '../../components/states/IncompleteListNotice';
import { RecordPlaceholder } from '../../components/states/RecordPlaceholder';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RecordState } from '../../hooks/useRecord';
import type { PlaceSearch } from '../../services/places/placeSearch';
import { PlaceList } from './PlaceList';
import { ResultHeading } from './ResultHeading';

interface PlaceResultsProps {
  search: PlaceSearch;
  record: RecordState<PlaceSearchResult>;
  /** False when a position in `search` was restored from an earlier visit. */
  hasCurrentPosition: boolean;
  onChooseLocality(locality: Locality): void;
}

function NoResults({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return <EmptyState icon="search" tone="neutral" title={title} message={message} />;
}

export function PlaceResults({
  search: { kind, area, category },
  record,
  hasCurrentPosition,
  onChooseLocality,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  if (!record.data) {
    return <RecordPlaceholder record={record} />;
  }

  const { items, locality, localities, skippedCount } = record.data;
  if ('q' in area && !locality) {
    return (
      <NoResults
        title={t('places.noMatch.title', { text: area.q })}
        message={t('places.noMatch.message')}
      />
    );
  }
  if (localities.length > 0) {
    return (
      <>
        <ResultHeading title={t('places.chooseLocality')} />
        {localities.map((choice, index) => (
          <NavigationRow
            key={index}
            icon="map-pin"
            title={formatLocality(choice)}
            onPress={() => onChooseLocality(choice)}
          />
        ))}
      </>
    );
  }

  const title = locality
    ? t(locality.name ? 'places.near' : 'places.nearPostcode', { area: formatLocality(locality) })
    : t(hasCurrentPosition ? 'places.nearYou' : 'places.nearLastPosition');
  return (
    <>
      <IncompleteListNotice skippedCount={skippedCount} />
      {items.length === 0 ? (
        <NoResults
          title={t(`places.${kind}.emptyTitle`)}
          message={t(category ? 'places.emptyCategory' : 'places.emptyList')}
        />
      ) : (
        <>
          <ResultHeading title={title} category={category} />
          <PlaceList places={items} phonePosition={'q' in area ? undefined : area} />
        </>
      )}
    </>
  );
}
