import type {Listing, ListingStatus} from '@porchnote/contracts';
import {Glyph, StatusTag, ThemedText} from '@shared/components';
import {space, type Tone} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatFacts, formatPrice} from '../utils/formatListing';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  active: 'success',
  coming_soon: 'primary',
  pending: 'warning',
  sold: 'neutral',
};

const TEXT_VARIANTS = {
  small: {price: 'strong', facts: 'detail', address: 'caption'},
  medium: {price: 'title', facts: 'label', address: 'detail'},
  large: {price: 'display', facts: 'strong', address: 'body'},
} as const;

interface ListingHeadlineProps {
  listing: Listing;
  size: keyof typeof TEXT_VARIANTS;
}

export function ListingHeadline({
  listing,
  size,
}: ListingHeadlineProps): ReactNode {
  const {t} = useTranslation();
  const variants = TEXT_VARIANTS[size];
  const rating = listing.rating?.toFixed(1);
  return (
    <View style={styles.lines}>
      <View style={styles.priceRow}>
        <ThemedText variant={variants.price}>
          {formatPrice(listing.price)}
        </ThemedText>
        <StatusTag
          label={t(`listings.status.${listing.status}`)}
          tone={STATUS_TONES[listing.status]}
        />
        {rating !== undefined && size !== 'small' && (
          <View
            accessible
            role="img"
            aria-label={t('listings.rating', {rating})}
            style={styles.rating}>
            <Glyph name="star" size={18} color="warningFill" />
            <ThemedText variant="label">{rating}</ThemedText>
          </View>
        )}
      </View>
      <ThemedText variant={variants.facts}>{formatFacts(listing)}</ThemedText>
      <ThemedText
        variant={variants.address}
        color="textMuted"
        numberOfLines={size === 'large' ? undefined : 2}>
        {listing.address}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {flexShrink: 1, gap: 2},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 'auto',
  },
});
