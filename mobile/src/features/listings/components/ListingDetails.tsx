import type {Listing} from '@porchnote/contracts';
import {ScrollContent} from '@shared/components';
import {boxShadow, palette, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ListingOrigin} from '../hooks/useOpenListing';
import {ListingActionBar} from './ListingActionBar';
import {ListingFacts} from './ListingFacts';
import {ListingHeadline} from './ListingHeadline';
import {ListingVideo} from './ListingVideo';
import {MortgageCalculator} from './MortgageCalculator';
import {NoteForm} from './NoteForm';
import {PhotoGallery} from './PhotoGallery';

interface ListingDetailsProps extends ListingOrigin {
  listing: Listing;
}

export function ListingDetails({
  listing,
  ...origin
}: ListingDetailsProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <View style={styles.header}>
          <PhotoGallery key={listing.photos.length} photos={listing.photos} />
          <View style={styles.headline}>
            <ListingHeadline listing={listing} size="large" />
          </View>
        </View>
        {listing.videoUrl !== null && <ListingVideo url={listing.videoUrl} />}
        <ListingFacts listing={listing} />
        <NoteForm
          listingId={listing.id}
          collaborationId={origin.collaborationId}
        />
        <MortgageCalculator listing={listing} />
      </ScrollContent>
      <ListingActionBar listingId={listing.id} {...origin} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    backgroundColor: palette.surface,
    boxShadow: boxShadow.card,
  },
  headline: {padding: space.lg},
});
