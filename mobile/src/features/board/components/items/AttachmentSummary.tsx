import type {TimelineItem} from '@core/sync';
import {Avatar, ThemedText, type GlyphName} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ItemTouchable} from './ItemTouchable';

interface AttachmentSummaryProps {
  item: TimelineItem;
  icon: GlyphName;
  title: string;
  detail: string;
  /** Names what a tap does. */
  actionLabel?: string;
  onPress?: () => void;
}

export function AttachmentSummary({
  item,
  icon,
  title,
  detail,
  actionLabel,
  onPress,
}: AttachmentSummaryProps): ReactNode {
  return (
    <ItemTouchable item={item} style={styles.summary} onPress={onPress}>
      <Avatar icon={icon} />
      <View style={styles.lines}>
        <ThemedText variant="strong" numberOfLines={2}>
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="textMuted" numberOfLines={2}>
          {detail}
        </ThemedText>
        {actionLabel && (
          <ThemedText variant="label" color="primary">
            {actionLabel}
          </ThemedText>
        )}
      </View>
    </ItemTouchable>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: space.md, padding: space.md},
  lines: {flex: 1, gap: 2},
});
