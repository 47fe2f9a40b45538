import {joinParts} from '@features/listings';
import type {SavedSearch} from '@porchnote/contracts';
import {cardStyles, IconButton, ListRow, StatusTag} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeFilters} from '../utils/describeFilters';

interface SavedSearchRowProps {
  savedSearch: SavedSearch;
  onPress: () => void;
  /** Offered only for a private search. */
  onShare?: () => void;
}

export function SavedSearchRow({
  savedSearch: {name, areaLabel, filters, alertsOn, collaborationId},
  onPress,
  onShare,
}: SavedSearchRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={[cardStyles.surface, styles.card]}>
      <ListRow
        title={name}
        subtitle={joinParts([areaLabel, describeFilters(filters)])}
        style={styles.row}
        onPress={onPress}>
        <View style={styles.tags}>
          <StatusTag
            label={t(
              alertsOn ? 'searches.saved.alertsOn' : 'searches.saved.alertsOff',
            )}
            tone={alertsOn ? 'success' : 'neutral'}
          />
          {collaborationId !== null && (
            <StatusTag label={t('searches.saved.onBoard')} tone="primary" />
          )}
        </View>
      </ListRow>
      {onShare && collaborationId === null && (
        <IconButton
          icon="share-outline"
          color="primary"
          label={t('searches.saved.share', {name})}
          style={styles.share}
          onPress={onShare}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
  share: {marginRight: space.sm},
});
