import type { PlaceKind, PlaceSearchResult, SearchArea } from '@bluewren/contract/places';
import type { SavedRecord } from '../records/recordDefinition';
import type { Account } from '../session/account';

export interface PlaceSearch {
  kind: PlaceKind;
  area: SearchArea;
  category?: string;
}

export interface CompletedSearch extends SavedRecord<PlaceSearchResult> {
  search: PlaceSearch;
}

function getStorageKey(kind: PlaceKind): string {
  return `places:lastSearch:${kind}`;
}

export async function fetchPlaces(account: Account, search: PlaceSearch): Promise<CompletedSearch> {
  const { kind, area, category } = search;
  const { body: data } = await account.api.sendRequest<PlaceSearchResult>({
    path: '/places',
    query: { kind, ...area, category },
  });
  const savedAt = account.clock.getTime().toISOString();
  return { search, data, savedAt, asAt: savedAt, isStale: false };
}

export function readLastSearch(account: Account, kind: PlaceKind): CompletedSearch | undefined {
  return account.store.readValue(getStorageKey(kind));
}

/** Keeps one list of each kind for offline use. The phone holds no history of searches. */
export function saveLastSearch(account: Account, completedSearch: CompletedSearch): void {
  const { items, localities } = completedSearch.data;
  if (items.length > 0 && localities.length === 0) {
    account.store.writeValue(getStorageKey(completedSearch.search.kind), completedSearch);
  }
}
