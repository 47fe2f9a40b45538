import {palette} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getSequenceNumbers, type TimelineRow} from '../../utils/timelineRows';
import {FeedbackRow} from './FeedbackRow';
import {ItemRow} from './ItemRow';
import {DaySeparator, UnreadDivider} from './Separators';

interface TimelineRowViewProps {
  row: TimelineRow;
  otherMemberReadCursor: number;
  highlightedSequenceNumber: number | undefined;
}

// Row objects are rebuilt with each change, so the memoized components get only values that keep their identity.
function renderRowContent(
  row: TimelineRow,
  otherMemberReadCursor: number,
): ReactNode {
  switch (row.type) {
    case 'day':
      return <DaySeparator timestamp={row.timestamp} />;
    case 'unreadDivider':
      return <UnreadDivider hasUnreadAbove={row.hasUnreadAbove} />;
    case 'feedback':
      return <FeedbackRow items={row.items} />;
    case 'item':
      return (
        <ItemRow
          item={row.item}
          isGroupEnd={row.isGroupEnd}
          isRead={
            (row.item.sequenceNumber ?? Infinity) <= otherMemberReadCursor
          }
        />
      );
  }
}

export function TimelineRowView({
  row,
  otherMemberReadCursor,
  highlightedSequenceNumber = 0,
}: TimelineRowViewProps): ReactNode {
  const isHighlighted = getSequenceNumbers(row).includes(
    highlightedSequenceNumber,
  );
  return (
    <View style={isHighlighted && styles.highlighted}>
      {renderRowContent(row, otherMemberReadCursor)}
    </View>
  );
}

const styles = StyleSheet.create({
  highlighted: {backgroundColor: palette.highlight},
});
