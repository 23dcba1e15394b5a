import {
  formatLocality,
  searchTextSchema,
  type Locality,
  type PlaceKind,
  type SearchArea,
} from '@bluewren/contract/places';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/fields/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/page/Page';
import { EmptyState } from '../../components/states/EmptyState';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { LocationButton } from './LocationButton';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';
import { usePositionRequest } from './usePositionRequest';

const searchFormSchema = Joi.object<{ q: string }>({ q: searchTextSchema.required() });

function PlaceFinder({ kind }: { kind: PlaceKind }): ReactElement {
  const { t } = useTranslation();
  const { search, setArea, setCategory, record, categories } = usePlaceSearch(kind);
  const form = useValidatedForm({ schema: searchFormSchema, defaultValues: { q: '' } });
  const positionRequest = usePositionRequest({
    onPosition(position) {
      form.reset();
      searchArea(position);
    },
    onFailure: () => form.setFocus('q'),
  });

  function searchArea(area: SearchArea): void {
    Keyboard.dismiss();
    setArea(area);
  }

  const submitForm = form.handleSubmit((area) => {
    positionRequest.cancelRequest();
    searchArea(area);
  });

  function searchLocality(locality: Locality): void {
    form.setValue('q', formatLocality(locality));
    void submitForm();
  }

  return (
    <Page
      title={t(`places.${kind}.title`)}
      subtitle={t(`places.${kind}.subtitle`)}
      record={search && record}
    >
      <FormTextField
        control={form.control}
        name="q"
        label={t('places.searchLabel')}
        placeholder={t('places.searchExample')}
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="postal-code"
        enterKeyHint="search"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon="search"
            variant="tinted"
            label={t('places.search')}
            onPress={submitForm}
          />
        }
      />
      <LocationButton status={positionRequest.status} onPress={positionRequest.startRequest} />
      {search && categories.length > 0 && (
        <ChipGroup
          label={t('places.category')}
          options={[
            { value: undefined, label: t('places.allCategories') },
            ...categories.map((category) => ({ value: category, label: category })),
          ]}
          value={search.category}
          onChange={setCategory}
        />
      )}
      {search ? (
        <PlaceResults
          search={search}
          record={record}
          hasCurrentPosition={positionRequest.status === 'found'}
          onChooseLocality={searchLocality}
        />
      ) : (
        <EmptyState
          icon={kind === 'merchant' ? 'shopping-bag' : 'map-pin'}
          title={t('places.startTitle')}
          message={t(`places.${kind}.startMessage`)}
        />
      )}
    </Page>
  );
}

export function PlacesScreen({ route }: ScreenProps<'Places'>): ReactElement {
  // A link can change `kind` while the screen is open; the key resets the search.
  return <PlaceFinder key={route.params.kind} kind={route.params.kind} />;
}
