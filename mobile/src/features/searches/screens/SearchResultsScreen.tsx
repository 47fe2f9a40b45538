import {ListingList} from '@features/listings';
import type {ListingFilters, SavedSearch} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {IconButton, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderSubtitle} from '../components/HeaderSubtitle';
import {SavedSearchLoader} from '../components/SavedSearchLoader';
import {useMatchingListings} from '../hooks/useMatchingListings';
import {describeFilters} from '../utils/describeFilters';
import {getNoMatchesStatus} from '../utils/emptyStatus';

interface SearchResultsProps {
  title: string;
  filters: ListingFilters;
  savedSearch?: SavedSearch;
}

function SearchResults({
  title,
  filters,
  savedSearch,
}: SearchResultsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const results = useMatchingListings(filters, {
    isPersisted: savedSearch !== undefined,
  });
  const editAction = savedSearch && {
    label: t('searches.editor.editTitle'),
    onPress: () =>
      navigation.navigate('SavedSearchEditor', {savedSearchId: savedSearch.id}),
  };

  return (
    <Screen
      title={title}
      subtitle={
        <HeaderSubtitle
          parts={[savedSearch?.areaLabel, describeFilters(filters)]}
        />
      }
      headerActions={
        editAction && <IconButton icon="pencil-outline" {...editAction} />
      }>
      <ListingList
        {...results}
        source="results"
        collaborationId={savedSearch?.collaborationId ?? undefined}
        emptyStatus={{...getNoMatchesStatus(), action: editAction}}
      />
    </Screen>
  );
}

export function SearchResultsScreen({
  route: {params},
}: ScreenProps<'SearchResults'>): ReactNode {
  return 'savedSearchId' in params ? (
    <SavedSearchLoader savedSearchId={params.savedSearchId}>
      {savedSearch => (
        <SearchResults
          title={savedSearch.name}
          filters={savedSearch.filters}
          savedSearch={savedSearch}
        />
      )}
    </SavedSearchLoader>
  ) : (
    <SearchResults {...params} />
  );
}
