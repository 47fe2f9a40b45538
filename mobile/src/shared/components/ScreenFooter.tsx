import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space} from '../constants/theme.config';

interface ScreenFooterProps {
  /** Lays the children out side by side. */
  isRow?: boolean;
  /** Moves up with the keyboard. A ScrollContent above it needs `hasStickyFooter`. */
  isSticky?: boolean;
  /** Full-width banners, which move with the footer. */
  banners?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen's main action in view below its scrolling content. */
export function ScreenFooter({
  isRow = false,
  isSticky = false,
  banners,
  children,
}: ScreenFooterProps): ReactNode {
  // The keyboard covers the bottom inset that Screen has already added.
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={isSticky} offset={{opened: bottom}}>
      {banners}
      <View style={[styles.footer, isRow && styles.row]}>{children}</View>
    </KeyboardStickyView>
  );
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
