import {ThemedText} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import {useToday} from '@shared/hooks/useToday';
import {formatDay} from '@shared/utils/formatDate';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface DaySeparatorProps {
  timestamp: string;
}

export const DaySeparator = memo(function DaySeparatorView({
  timestamp,
}: DaySeparatorProps): ReactNode {
  return (
    <ThemedText
      role="heading"
      variant="tag"
      color="textMuted"
      style={styles.day}>
      {formatDay(timestamp, useToday())}
    </ThemedText>
  );
});

interface UnreadDividerProps {
  hasUnreadAbove: boolean;
}

export const UnreadDivider = memo(function UnreadDividerView({
  hasUnreadAbove,
}: UnreadDividerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <ThemedText
        role="heading"
        variant="tag"
        color="primary"
        style={styles.label}>
        {t(
          hasUnreadAbove
            ? 'board.timeline.unreadAbove'
            : 'board.timeline.unreadDivider',
        )}
      </ThemedText>
      <View style={styles.line} />
    </View>
  );
});

const styles = StyleSheet.create({
  day: {paddingVertical: space.sm, textAlign: 'center'},
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  line: {flex: 1, height: 1, opacity: 0.35, backgroundColor: palette.primary},
});
