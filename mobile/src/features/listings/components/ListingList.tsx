import type {Listing} from '@porchnote/contracts';
import {QueryList, type StatusViewProps} from '@shared/components';
import {memo, type ComponentProps, type ReactNode} from 'react';
import type {ListingOrigin} from '../hooks/useOpenListing';
import {useUnconfiguredStatus} from '../hooks/useUnconfiguredStatus';
import {ListingCard} from './ListingCard';

const MemoizedListingCard = memo(ListingCard);

interface ListingListProps extends ListingOrigin {
  query: ComponentProps<typeof QueryList>['query'];
  listings: Listing[];
  emptyStatus: StatusViewProps;
}

export function ListingList({
  query,
  listings,
  emptyStatus,
  ...origin
}: ListingListProps): ReactNode {
  const unconfiguredStatus = useUnconfiguredStatus();
  return (
    <QueryList
      query={query}
      items={listings}
      emptyStatus={unconfiguredStatus ?? emptyStatus}
      renderItem={({item}) => (
        <MemoizedListingCard listing={item} {...origin} />
      )}
    />
  );
}
