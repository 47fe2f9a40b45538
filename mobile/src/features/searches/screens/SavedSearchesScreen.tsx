import {useBoardPosting} from '@features/listings';
import {useNavigation} from '@react-navigation/native';
import {FloatingAddButton, QueryList, Screen} from '@shared/components';
import {useRefetchOnFocus} from '@shared/hooks/useRefetchOnFocus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SavedSearchRow} from '../components/SavedSearchRow';
import {useSavedSearches} from '../hooks/savedSearchQueries';

export function SavedSearchesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useSavedSearches();
  const {requestBoard, postItem, boardChooserSheet} = useBoardPosting();
  const savedSearches = query.data?.savedSearches ?? [];
  const createAction = {
    label: t('searches.saved.create'),
    onPress: () => navigation.navigate('SavedSearchEditor'),
  };
  useRefetchOnFocus(query.refetch);

  function shareSearch(savedSearchId: string): void {
    requestBoard(board => postItem(board, {kind: 'search', savedSearchId}));
  }

  return (
    <Screen title={t('searches.saved.title')}>
      <QueryList
        query={query}
        items={savedSearches}
        emptyStatus={{
          icon: 'bookmark-outline',
          title: t('searches.saved.emptyTitle'),
          message: t('searches.saved.emptyMessage'),
          action: createAction,
        }}
        renderItem={({item}) => (
          <SavedSearchRow
            savedSearch={item}
            onPress={() =>
              navigation.navigate('SearchResults', {savedSearchId: item.id})
            }
            onShare={() => shareSearch(item.id)}
          />
        )}
      />
      {savedSearches.length > 0 && <FloatingAddButton {...createAction} />}
      {boardChooserSheet}
    </Screen>
  );
}
