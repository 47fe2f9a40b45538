import {
  Chip,
  ChipBar,
  Screen,
  SearchField,
  StatusView,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import type {ScreenProps} from '@shared/types/navigation';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HomeList} from '../components/search/HomeList';
import {ItemResults} from '../components/search/ItemResults';

const FILTERS = [
  'all',
  'homes',
  'photo',
  'file',
  'note',
  'search',
  'feedback',
  'message',
] as const;
type Filter = (typeof FILTERS)[number];

export function BoardSearchScreen({
  route,
}: ScreenProps<'BoardSearch'>): ReactNode {
  const {t} = useTranslation();
  const {collaborationId, filter: initialFilter} = route.params;
  const [filter, setFilter] = useState<Filter>(initialFilter ?? 'all');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim()) || undefined;
  const isHomes = filter === 'homes';
  const keyboardHeight = useKeyboardState(state => state.height);
  const paddingBottom = Math.max(
    0,
    keyboardHeight - useSafeAreaInsets().bottom,
  );

  // The list of homes takes no query, so typing leaves it and choosing it clears the field.
  function changeText(newText: string): void {
    setText(newText);
    setFilter(isHomes ? 'all' : filter);
  }

  function changeFilter(newFilter: Filter): void {
    Keyboard.dismiss();
    setFilter(newFilter);
    setText(newFilter === 'homes' ? '' : text);
  }

  function renderResults(): ReactNode {
    if (isHomes) {
      return <HomeList collaborationId={collaborationId} />;
    }
    const kind = filter === 'all' ? undefined : filter;
    return kind || query ? (
      <ItemResults
        key={`${kind}/${query}`}
        collaborationId={collaborationId}
        criteria={{kind, query}}
      />
    ) : (
      <StatusView
        icon="text-search"
        title={t('board.search.promptTitle')}
        message={t('board.search.promptMessage')}
      />
    );
  }

  return (
    <Screen
      title={t(isHomes ? 'board.homes.title' : 'board.search.title')}
      offlineMessage={isHomes ? undefined : null}>
      <SearchField
        autoFocus={!initialFilter}
        label={t('board.search.field')}
        value={text}
        style={styles.field}
        onChangeText={changeText}
      />
      <ChipBar>
        {FILTERS.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`board.search.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => changeFilter(name)}
          />
        ))}
      </ChipBar>
      <View style={[styles.results, {paddingBottom}]}>{renderResults()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: {flex: 1},
  field: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    marginBottom: space.xs,
  },
});
