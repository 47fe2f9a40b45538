import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {SavedSearchEditor} from '../components/SavedSearchEditor';
import {SavedSearchLoader} from '../components/SavedSearchLoader';
import {DEFAULT_FILTERS} from '../utils/describeFilters';

export function SavedSearchEditorScreen({
  route: {params = {filters: DEFAULT_FILTERS, areaLabel: null}},
}: ScreenProps<'SavedSearchEditor'>): ReactNode {
  return 'savedSearchId' in params ? (
    <SavedSearchLoader savedSearchId={params.savedSearchId}>
      {savedSearch => <SavedSearchEditor draft={savedSearch} />}
    </SavedSearchLoader>
  ) : (
    <SavedSearchEditor draft={params} />
  );
}
