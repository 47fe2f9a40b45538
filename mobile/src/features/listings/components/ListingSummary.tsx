import type {Listing} from '@porchnote/contracts';
import {radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListingHeadline} from './ListingHeadline';
import {ListingPhoto} from './ListingPhoto';

interface ListingSummaryProps {
  listing: Listing;
}

export function ListingSummary({listing}: ListingSummaryProps): ReactNode {
  return (
    <View style={styles.row}>
      <ListingPhoto isThumbnail url={listing.photos[0]} style={styles.photo} />
      <ListingHeadline listing={listing} size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  photo: {width: 76, height: 76, borderRadius: radius.field},
});
