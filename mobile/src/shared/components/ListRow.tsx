import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme.config';
import {ThemedText} from './ThemedText';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

/** A pressable row without a background. In a QueryList, pass `cardStyles.surface` as its style. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.lines}>
        <ThemedText variant="strong" numberOfLines={2}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="detail" color="textMuted" numberOfLines={2}>
            {subtitle}
          </ThemedText>
        ) : null}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  lines: {flex: 1, gap: 2},
});
