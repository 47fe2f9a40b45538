import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme.config';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingAddButton';
import {QueryView, type QueryState} from './QueryView';
import {LoadingView, StatusView, type StatusViewProps} from './StatusView';

interface ListQueryState extends QueryState<unknown> {
  isFetchingNextPage?: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: ListQueryState;
  items: Item[];
  emptyStatus: StatusViewProps;
}

function RowGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A list of cards with its loading, error and empty states, pull to refresh, and paging if `query` has pages. */
export function QueryList<Item extends {id: string}>({
  query,
  items,
  emptyStatus,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <QueryView query={query}>
      {() =>
        items.length === 0 ? (
          <StatusView {...emptyStatus} />
        ) : (
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            ItemSeparatorComponent={RowGap}
            ListFooterComponent={query.isFetchingNextPage ? LoadingView : null}
            contentContainerStyle={styles.content}
            // A row that moves to the top must come into view.
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshing={isRefreshing}
            onRefresh={refreshItems}
            onEndReached={() =>
              query.hasNextPage &&
              !query.isFetchingNextPage &&
              query.fetchNextPage?.()
            }
            onEndReachedThreshold={2}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {padding: space.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  gap: {height: space.md},
});
