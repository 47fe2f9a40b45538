import {useDevice} from '@core/device';
import {
  Banner,
  Button,
  QueryList,
  ScreenFooter,
  SearchField,
  UnsavedChangesGuard,
  useToast,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {describeError} from '@shared/utils/describeError';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAddressBook} from '../hooks/useAddressBook';
import type {ContactImport} from '../hooks/useContactImport';
import {AddressBookRow} from './AddressBookRow';
import {ManualEntryButton} from './ManualEntryButton';

interface AddressBookPickerProps extends ContactImport {
  isLimited: boolean;
}

export function AddressBookPicker({
  isLimited,
  selectedEntries,
  toggleEntry,
  getSkipReason,
  submission,
}: AddressBookPickerProps): ReactNode {
  const {t} = useTranslation();
  const {addressBook} = useDevice();
  const {showError} = useToast();
  const [searchText, setSearchText] = useState('');
  const {query, matches} = useAddressBook(searchText);
  const count = selectedEntries.length;
  const isManualEntryOffered =
    count === 0 && (isLimited || (!query.isPending && matches.length === 0));

  function extendAccess(): void {
    addressBook.extendLimitedAccess().then(() => query.refetch(), showError);
  }

  return (
    <>
      {isLimited && (
        <Banner
          isFullWidth
          message={t('contacts.limitedAccess')}
          action={{label: t('contacts.chooseMore'), onPress: extendAccess}}
        />
      )}
      <SearchField
        label={t('contacts.searchAddressBook')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <QueryList
        query={query}
        items={matches}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <AddressBookRow
            entry={item}
            isSelected={selectedEntries.some(({id}) => id === item.id)}
            skipReason={getSkipReason(item)}
            onToggle={toggleEntry}
          />
        )}
        emptyStatus={
          query.data?.length
            ? {
                icon: 'account-search-outline',
                title: t('contacts.noMatchTitle'),
                message: t('contacts.noMatchMessage'),
              }
            : {icon: 'contacts-outline', title: t('contacts.emptyAddressBook')}
        }
      />
      <ScreenFooter isSticky>
        {submission.isError && (
          <Banner tone="error" message={describeError(submission.error)} />
        )}
        {isManualEntryOffered ? (
          <ManualEntryButton />
        ) : (
          <Button
            label={
              count > 0
                ? t('contacts.importSelected', {count})
                : t('contacts.chooseEntries')
            }
            disabled={count === 0}
            isBusy={submission.isPending}
            onPress={() => submission.mutate()}
          />
        )}
      </ScreenFooter>
      <UnsavedChangesGuard hasUnsavedChanges={count > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space.lg, marginVertical: space.md},
  list: {paddingBottom: space.lg},
});
