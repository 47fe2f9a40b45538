import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../constants/theme.config';

interface ScreenFooterProps {
  /** Lays the children out side by side. */
  isRow?: boolean;
  children: ReactNode;
}

/** Keeps a screen's main action in view below its scrolling content. */
export function ScreenFooter({
  isRow = false,
  children,
}: ScreenFooterProps): ReactNode {
  return <View style={[styles.footer, isRow && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.page,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
});
