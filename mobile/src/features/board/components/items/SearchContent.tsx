import type {TimelineItem} from '@core/sync';
import {describeFilters, useBoardSavedSearch} from '@features/searches';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AttachmentSummary} from './AttachmentSummary';

interface SearchContentProps {
  item: TimelineItem;
}

export function SearchContent({item}: SearchContentProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {collaborationId, savedSearchId} = item;
  const savedSearch = useBoardSavedSearch(collaborationId, savedSearchId);

  if (savedSearchId === null || savedSearch === null) {
    return (
      <AttachmentSummary
        item={item}
        icon="magnify-close"
        title={t('board.item.savedSearch')}
        detail={t('board.item.searchDeleted')}
      />
    );
  }
  return (
    <AttachmentSummary
      item={item}
      icon="home-search-outline"
      title={savedSearch?.name ?? t('board.item.savedSearch')}
      detail={savedSearch ? describeFilters(savedSearch.filters) : '…'}
      actionLabel={t('board.item.seeResults')}
      onPress={() => navigation.navigate('SearchResults', {savedSearchId})}
    />
  );
}
