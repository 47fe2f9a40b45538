import type {Listing} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {seedListing} from './useListing';
import type {ReactionTarget} from './useReaction';

export type ListingOrigin = Omit<ReactionTarget, 'listingId'>;

export function useOpenListing(
  origin: ListingOrigin,
): (listing: Listing) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return listing => {
    seedListing(queryClient, listing);
    navigation.navigate('Listing', {listingId: listing.id, ...origin});
  };
}
