import type {Listing} from '@porchnote/contracts';
import {cardStyles, Touchable} from '@shared/components';
import {radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenListing, type ListingOrigin} from '../hooks/useOpenListing';
import {ListingHeadline} from './ListingHeadline';
import {ListingPhoto} from './ListingPhoto';
import {ReactionButtons} from './ReactionButtons';

interface ListingCardProps extends ListingOrigin {
  listing: Listing;
}

export function ListingCard({listing, ...origin}: ListingCardProps): ReactNode {
  const openListing = useOpenListing(origin);
  // The reaction buttons are siblings of the card's button, because a screen reader skips nested ones.
  return (
    <View role="listitem" style={cardStyles.surface}>
      <Touchable onPress={() => openListing(listing)}>
        <ListingPhoto url={listing.photos[0]} style={styles.photo} />
        <View style={styles.headline}>
          <ListingHeadline listing={listing} size="medium" />
        </View>
      </Touchable>
      <View style={styles.reactions}>
        <ReactionButtons listingId={listing.id} {...origin} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 16 / 9,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  headline: {paddingHorizontal: space.lg, paddingVertical: space.md},
  reactions: {position: 'absolute', top: space.sm, right: space.sm},
});
