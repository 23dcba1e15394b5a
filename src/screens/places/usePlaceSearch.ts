import type { PlaceKind, PlaceSearchResult, SearchArea } from '@bluewren/contract/places';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import type { RecordState } from '../../hooks/useRecord';
import {
  fetchPlaces,
  readLastSearch,
  saveLastSearch,
  type PlaceSearch,
} from '../../services/places/placeSearch';

interface PlaceSearchState {
  /** Undefined until the first search. */
  search: PlaceSearch | undefined;
  setArea(area: SearchArea): void;
  setCategory(category: string | undefined): void;
  record: RecordState<PlaceSearchResult>;
  /** From the latest result, so that the filter stays in view while the next one loads. */
  categories: string[];
}

/** Runs the current search, which starts as the last one that was saved. */
export function usePlaceSearch(kind: PlaceKind): PlaceSearchState {
  const account = useAccount();
  const [lastSearch] = useState(() => readLastSearch(account, kind));
  const [search, setSearch] = useState(lastSearch?.search);
  const [categories, setCategories] = useState<string[]>([]);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isLastSearch = hashKey([search]) === hashKey([lastSearch?.search]);
  const query = useQuery({
    queryKey: ['places', search],
    queryFn: search ? () => fetchPlaces(account, search) : skipToken,
    initialData: isLastSearch ? lastSearch : undefined,
    initialDataUpdatedAt: 0,
  });
  const saved = query.data;

  useEffect(() => {
    if (saved) {
      saveLastSearch(account, saved);
      setCategories(saved.data.categories);
    }
  }, [account, saved]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    search,
    setArea: (area) => setSearch((current) => ({ ...current, kind, area })),
    setCategory: (category) => setSearch((current) => current && { ...current, category }),
    record: { data: saved?.data, saved, error: query.error, isRefreshing, refresh },
    categories,
  };
}
