import type {TimelineItem} from '@core/sync';
import {ListingHeadline, ListingPhoto, useListing} from '@features/listings';
import {ThemedText} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenBoardListing} from '../../hooks/useOpenBoardListing';
import {usePostedReaction} from '../../hooks/usePostedReaction';
import {describeMissingListing} from '../../utils/describeMissingListing';
import {HomeReaction} from './HomeReaction';
import {ItemTouchable} from './ItemTouchable';

interface ListingContentProps {
  item: TimelineItem;
  listingId: string;
}

export function ListingContent({
  item,
  listingId,
}: ListingContentProps): ReactNode {
  const query = useListing(listingId);
  const listing = query.data;
  const openListing = useOpenBoardListing(item.collaborationId, listingId);
  const postedValue = usePostedReaction(item.collaborationId, listingId);

  return (
    <View>
      <ItemTouchable
        item={item}
        onPress={listing === null ? undefined : openListing}>
        <ListingPhoto
          isThumbnail
          url={listing?.photos[0]}
          style={styles.photo}
        />
        <View style={styles.headline}>
          {listing ? (
            <ListingHeadline listing={listing} size="small" />
          ) : (
            <ThemedText variant="strong" color="textMuted">
              {describeMissingListing(query)}
            </ThemedText>
          )}
        </View>
      </ItemTouchable>
      {listing && (
        <View style={styles.reaction}>
          <HomeReaction
            collaborationId={item.collaborationId}
            listingId={listingId}
            postedValue={postedValue}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 16 / 9},
  // The loaded headline's height, so that the row does not move when the listing arrives.
  headline: {minHeight: 86, justifyContent: 'center', padding: space.md},
  reaction: {position: 'absolute', top: space.sm, right: space.sm},
});
