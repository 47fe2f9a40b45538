import {
  ListingSummary,
  ReactionButtons,
  useListing,
  useOpenListing,
} from '@features/listings';
import type {Listing} from '@porchnote/contracts';
import {
  Banner,
  Button,
  cardStyles,
  LoadingView,
  Touchable,
} from '@shared/components';
import {boxShadow, space} from '@shared/constants/theme.config';
import {describeError} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface PinCardProps {
  listingId: string;
  /** The same listing from the loaded results, which is shown until its own request completes. */
  placeholder: Listing | undefined;
  onClose: () => void;
}

export function PinCard({
  listingId,
  placeholder,
  onClose,
}: PinCardProps): ReactNode {
  const {t} = useTranslation();
  const openListing = useOpenListing({source: 'map'});
  const {data: listing = placeholder, error} = useListing(listingId);

  return (
    <View style={[cardStyles.surface, styles.card]}>
      {listing && (
        <Touchable onPress={() => openListing(listing)}>
          <ListingSummary listing={listing} />
        </Touchable>
      )}
      {listing === null && (
        <Banner message={t('listings.unavailableMessage')} />
      )}
      {listing === undefined &&
        (error ? (
          <Banner tone="warning" message={describeError(error)} />
        ) : (
          <LoadingView />
        ))}
      <View style={styles.actions}>
        {listing && <ReactionButtons listingId={listingId} source="map" />}
        <Button
          variant="link"
          label={t('common.close')}
          style={styles.close}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    // Clear of the map provider's logo and attribution.
    bottom: space.xxl + space.sm,
    gap: space.xs,
    padding: space.md,
    paddingBottom: space.sm,
    boxShadow: boxShadow.floating,
  },
  actions: {flexDirection: 'row', alignItems: 'center'},
  close: {marginLeft: 'auto'},
});
