import {useNavigation} from '@react-navigation/native';
import {
  Button,
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
  QueryList,
  Screen,
  SearchField,
  type StatusViewProps,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ContactRow} from '../components/ContactRow';
import {TagFilter} from '../components/TagFilter';
import {useContactList} from '../hooks/useContactList';
import {useContactTags} from '../hooks/useContactTags';

export function ContactsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [chosenTag, setChosenTag] = useState<string>();
  const tags = useContactTags();
  // An edit can remove the chosen tag from its last contact.
  const selectedTag = tags.find(tag => tag === chosenTag);
  const {query, contacts, isFiltered, isSearchPartial} = useContactList(
    searchText,
    selectedTag,
  );

  function openImport(): void {
    navigation.navigate('ContactImport');
  }

  function clearFilters(): void {
    setSearchText('');
    setChosenTag(undefined);
  }

  const emptyStatus: StatusViewProps = isFiltered
    ? {
        icon: 'account-search-outline',
        title: t('contacts.noMatchTitle'),
        message: t(
          isSearchPartial
            ? 'contacts.noCachedMatchMessage'
            : 'contacts.noMatchMessage',
        ),
        action: {label: t('contacts.showAll'), onPress: clearFilters},
      }
    : {
        icon: 'account-multiple-outline',
        title: t('contacts.emptyTitle'),
        message: t('contacts.emptyMessage'),
        action: {label: t('contacts.importTitle'), onPress: openImport},
      };

  return (
    <Screen
      title={t('contacts.title')}
      headerActions={
        <Button
          variant="link"
          label={t('contacts.import')}
          onPress={openImport}
        />
      }>
      <SearchField
        label={t('contacts.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <TagFilter
        tags={tags}
        selectedTag={selectedTag}
        onSelect={setChosenTag}
      />
      <QueryList
        query={query}
        items={contacts}
        renderItem={({item}) => <ContactRow contact={item} />}
        emptyStatus={emptyStatus}
        contentContainerStyle={styles.list}
      />
      <FloatingAddButton
        label={t('contacts.add')}
        onPress={() => navigation.navigate('ContactEditor')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    marginBottom: space.xs,
  },
  list: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
