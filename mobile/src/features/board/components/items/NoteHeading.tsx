import type {TimelineItem} from '@core/sync';
import {ListingPhoto, useListing} from '@features/listings';
import {Glyph, ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenBoardListing} from '../../hooks/useOpenBoardListing';
import {describeMissingListing} from '../../utils/describeMissingListing';
import {ItemTouchable} from './ItemTouchable';

interface NoteHeadingProps {
  item: TimelineItem;
}

interface NotedHomeProps extends NoteHeadingProps {
  listingId: string;
}

function NotedHome({item, listingId}: NotedHomeProps): ReactNode {
  const query = useListing(listingId);
  const openListing = useOpenBoardListing(item.collaborationId, listingId);
  return (
    <ItemTouchable item={item} style={styles.home} onPress={openListing}>
      <ListingPhoto
        isThumbnail
        url={query.data?.photos[0]}
        style={styles.photo}
      />
      <ThemedText variant="label" numberOfLines={2} style={styles.address}>
        {query.data?.address ?? describeMissingListing(query)}
      </ThemedText>
    </ItemTouchable>
  );
}

export function NoteHeading({item}: NoteHeadingProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.label}>
        <Glyph name="note-text-outline" size={16} color="warning" />
        <ThemedText variant="tag" color="warning">
          {t('board.item.note')}
        </ThemedText>
      </View>
      {item.listingId && <NotedHome item={item} listingId={item.listingId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: space.sm, padding: space.md, paddingBottom: 0},
  label: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  home: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.surface,
  },
  photo: {width: 52, minHeight: 52, alignSelf: 'stretch'},
  address: {flex: 1, paddingHorizontal: space.sm},
});
