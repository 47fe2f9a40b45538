import {selectIsAppActive} from '@core/device';
import type {
  BoundingBox,
  Listing,
  ListingFilters,
  MapPin,
  Place,
} from '@porchnote/contracts';
import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

// The query cache is persisted and restored before the first render, so it also holds this one value.
const LAST_SEARCH_KEY = ['lastSearch'];

/** What the user chose explicitly. Panning the map changes none of it. */
export interface SearchCriteria {
  place: Place | null;
  filters: ListingFilters;
}

export interface SearchSnapshot {
  criteria: SearchCriteria;
  bbox: BoundingBox;
  pins: MapPin[];
  listings: Listing[];
}

/** Returns the search that was persisted before the screen mounted. */
export function useRestoredSearch(): SearchSnapshot | undefined {
  const queryClient = useQueryClient();
  const [snapshot] = useState(() =>
    queryClient.getQueryData<SearchSnapshot>(LAST_SEARCH_KEY),
  );
  return snapshot;
}

/** Persists the first results of new criteria at once, and those of a pan only when the user leaves. */
export function usePersistedSearch(snapshot: SearchSnapshot | undefined): void {
  const queryClient = useQueryClient();
  const isAppActive = useSelector(selectIsAppActive);
  const isVisible = useIsFocused() && isAppActive;
  const persistedSnapshot = useRef<SearchSnapshot>(undefined);
  const initialSnapshot = useRef(snapshot);

  useEffect(() => {
    const isNew =
      snapshot !== (persistedSnapshot.current ?? initialSnapshot.current);
    if (
      isNew &&
      (!isVisible || snapshot?.criteria !== persistedSnapshot.current?.criteria)
    ) {
      persistedSnapshot.current = snapshot;
      queryClient.setQueryData(LAST_SEARCH_KEY, snapshot);
    }
  }, [queryClient, snapshot, isVisible]);
}
