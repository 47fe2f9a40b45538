import {BottomSheet, QueryList} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedSearches} from '../hooks/savedSearchQueries';
import {SavedSearchRow} from './SavedSearchRow';

interface SavedSearchPickerProps {
  onPick: (savedSearchId: string) => void;
  onClose: () => void;
}

function SavedSearchPicker({
  onPick,
  onClose,
}: SavedSearchPickerProps): ReactNode {
  const {t} = useTranslation();
  const query = useSavedSearches();
  return (
    <QueryList
      query={query}
      items={query.data?.savedSearches ?? []}
      emptyStatus={{
        icon: 'bookmark-outline',
        title: t('searches.saved.emptyTitle'),
        message: t('searches.saved.pickEmptyMessage'),
      }}
      renderItem={({item}) => (
        <SavedSearchRow
          savedSearch={item}
          onPress={() => {
            onClose();
            onPick(item.id);
          }}
        />
      )}
    />
  );
}

interface SavedSearchPickerSheetProps extends SavedSearchPickerProps {
  isVisible: boolean;
}

/** Closes itself when a search is picked. */
export function SavedSearchPickerSheet({
  isVisible,
  ...pickerProps
}: SavedSearchPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isFullHeight
      title={t('searches.saved.pick')}
      isVisible={isVisible}
      onClose={pickerProps.onClose}>
      <SavedSearchPicker {...pickerProps} />
    </BottomSheet>
  );
}
