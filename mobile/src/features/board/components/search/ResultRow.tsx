import {describeItem} from '@features/collaborations';
import {useListing} from '@features/listings';
import {useBoardSavedSearch} from '@features/searches';
import type {BoardItem} from '@porchnote/contracts';
import {Avatar, cardStyles, ThemedText, Touchable} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import {formatTimeOrDay} from '@shared/utils/formatDate';
import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useAuthorName} from '../../hooks/useAuthorName';
import {describeMissingListing} from '../../utils/describeMissingListing';
import {createSnippet} from '../../utils/searchItems';
import {Thumbnail} from '../items/Thumbnail';

const KIND_ICONS = {
  message: 'message-text-outline',
  note: 'note-text-outline',
  file: 'file-document-outline',
  listing: 'home-outline',
  search: 'home-search-outline',
  feedback: 'thumbs-up-down-outline',
} as const;

function ListingAddress({listingId}: {listingId: string}): ReactNode {
  const query = useListing(listingId);
  return query.data?.address ?? describeMissingListing(query);
}

function SavedSearchName({item}: {item: BoardItem}): ReactNode {
  return useBoardSavedSearch(item.collaborationId, item.savedSearchId)?.name;
}

interface ResultRowProps {
  item: BoardItem;
  query: string | undefined;
  otherMemberName: string;
  today: number;
  onPress: () => void;
}

export function ResultRow({
  item,
  query,
  otherMemberName,
  today,
  onPress,
}: ResultRowProps): ReactNode {
  const author = useAuthorName(item.authorId, otherMemberName);
  return (
    <Touchable style={[cardStyles.surface, styles.row]} onPress={onPress}>
      {item.kind === 'photo' ? (
        <View style={styles.thumbnail}>
          <Thumbnail item={item} aspectRatio={1} />
        </View>
      ) : (
        <Avatar icon={KIND_ICONS[item.kind]} size={36} />
      )}
      <View style={styles.fill}>
        <View style={styles.heading}>
          <ThemedText variant="label" numberOfLines={1} style={styles.fill}>
            {author}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {formatTimeOrDay(item.createdAt, today)}
          </ThemedText>
        </View>
        <ThemedText variant="detail" numberOfLines={3}>
          {createSnippet(describeItem(item), query).map(
            ({text, isMatch}, index) =>
              isMatch ? (
                <Text key={index} style={styles.match}>
                  {text}
                </Text>
              ) : (
                text
              ),
          )}
        </ThemedText>
        {(item.listingId ?? item.savedSearchId) && (
          <ThemedText variant="detail" color="textMuted" numberOfLines={1}>
            {item.listingId ? (
              <ListingAddress listingId={item.listingId} />
            ) : (
              <SavedSearchName item={item} />
            )}
          </ThemedText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
  },
  thumbnail: {width: 88, overflow: 'hidden', borderRadius: radius.field},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  fill: {flex: 1},
  match: {fontWeight: '600', backgroundColor: palette.highlight},
});
