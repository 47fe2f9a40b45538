import {
  ListingSummary,
  seedListing,
  useUnconfiguredStatus,
} from '@features/listings';
import type {Listing, Place} from '@porchnote/contracts';
import {
  BottomSheet,
  cardStyles,
  QueryList,
  ThemedText,
  Touchable,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {useQueryClient} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMatchingListings} from '../hooks/useMatchingListings';
import {DEFAULT_FILTERS} from '../utils/describeFilters';
import {getNoMatchesStatus} from '../utils/emptyStatus';
import {PlaceSearch} from './PlaceSearch';

interface ListingPickerProps {
  onPick: (listingId: string) => void;
}

function ListingPicker({onPick}: ListingPickerProps): ReactNode {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const unconfiguredStatus = useUnconfiguredStatus();
  const [area, setArea] = useState<Place>();
  const {query, listings} = useMatchingListings(
    {...DEFAULT_FILTERS, bbox: area?.bbox},
    {isPersisted: !area},
  );

  function pickListing(listing: Listing): void {
    seedListing(queryClient, listing);
    onPick(listing.id);
  }

  return (
    <PlaceSearch
      onPick={place =>
        place.listingId ? onPick(place.listingId) : setArea(place)
      }>
      <QueryList
        key={area?.label}
        query={query}
        items={listings}
        emptyStatus={unconfiguredStatus ?? getNoMatchesStatus()}
        ListHeaderComponent={
          <ThemedText variant="label" color="textMuted" style={styles.heading}>
            {area?.label ?? t('searches.newestHomes')}
          </ThemedText>
        }
        renderItem={({item}) => (
          <Touchable
            style={[cardStyles.surface, styles.row]}
            onPress={() => pickListing(item)}>
            <ListingSummary listing={item} />
          </Touchable>
        )}
      />
    </PlaceSearch>
  );
}

interface ListingPickerSheetProps extends ListingPickerProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Closes itself when a listing is picked. */
export function ListingPickerSheet({
  onPick,
  ...sheetProps
}: ListingPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheet isFullHeight title={t('searches.pickListing')} {...sheetProps}>
      <ListingPicker
        onPick={listingId => {
          sheetProps.onClose();
          onPick(listingId);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: {marginBottom: space.sm},
  row: {padding: space.md},
});
