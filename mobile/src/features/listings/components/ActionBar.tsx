import {palette, space} from '@shared/constants/theme.config';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A row of buttons below scrolling content. Its background extends over its parent's bottom inset. */
export function ActionBar({children}: PropsWithChildren): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        actionBarStyles.bar,
        {marginBottom: -bottom, paddingBottom: bottom + space.sm},
      ]}>
      {children}
    </View>
  );
}

export const actionBarStyles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  button: {flexGrow: 1, flexShrink: 1},
});
