import {UNPERSISTED_QUERY, useEndpointQuery} from '@core/api';
import {
  endpoints,
  type BoundingBox,
  type ListingFilters,
  type Place,
} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {useState} from 'react';
import {DEFAULT_FILTERS} from '../utils/describeFilters';
import {CONTIGUOUS_US, isFittedToBox} from '../utils/mapGeometry';
import type {SearchCriteria, SearchSnapshot} from './lastSearch';

export type InitialSearch = Pick<SearchSnapshot, 'criteria' | 'bbox'>;

/** The restored search or, at first, the city with the most listings. */
export function useInitialSearch(
  restoredSearch: SearchSnapshot | undefined,
): QueryState<InitialSearch> {
  const {data, error, refetch} = useEndpointQuery(
    endpoints.searchPlaces,
    {querystring: {}},
    {...UNPERSISTED_QUERY, enabled: !restoredSearch},
  );
  const place = data?.places[0] ?? null;
  const firstSearch = data && {
    criteria: {place, filters: DEFAULT_FILTERS},
    bbox: place?.bbox ?? CONTIGUOUS_US,
  };
  return {data: restoredSearch ?? firstSearch, error, refetch};
}

interface SearchControls extends InitialSearch {
  cameraBox: BoundingBox;
  /** Null once the user has moved the map away from the place. */
  areaLabel: string | null;
  setFilters: (filters: ListingFilters) => void;
  setVisibleBox: (bbox: BoundingBox) => void;
  moveCamera: (bbox: BoundingBox) => void;
  showPlace: (place: Place) => void;
}

export function useSearchCriteria(
  initialSearch: InitialSearch,
): SearchControls {
  const [criteria, setCriteria] = useState<SearchCriteria>(
    initialSearch.criteria,
  );
  const [bbox, setVisibleBox] = useState(initialSearch.bbox);
  const [cameraBox, setCameraBox] = useState(initialSearch.bbox);

  function moveCamera(targetBox: BoundingBox): void {
    // A copy, since the map moves only when the array's identity changes.
    setCameraBox([...targetBox]);
    setVisibleBox(targetBox);
  }

  return {
    criteria,
    bbox,
    cameraBox,
    areaLabel:
      criteria.place && isFittedToBox(bbox, criteria.place.bbox)
        ? criteria.place.label
        : null,
    setFilters: filters => setCriteria({...criteria, filters}),
    setVisibleBox,
    moveCamera,
    showPlace(place) {
      setCriteria({...criteria, place});
      moveCamera(place.bbox);
    },
  };
}
