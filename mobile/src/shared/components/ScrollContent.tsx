import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {space} from '../constants/theme.config';

// Leaves room for a field's error below it.
const KEYBOARD_CLEARANCE = 64;
const FOOTER_CLEARANCE = 72;

interface ScrollContentProps {
  hasStickyFooter?: boolean;
  children: ReactNode;
}

/** A padded, scrolling column that keeps the focused field above the keyboard. */
export function ScrollContent({
  hasStickyFooter = false,
  children,
}: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={
        KEYBOARD_CLEARANCE + (hasStickyFooter ? FOOTER_CLEARANCE : 0)
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {padding: space.lg, gap: space.lg},
});
