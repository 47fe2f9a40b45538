import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {space} from '../constants/theme.config';

// Leaves room for a field's error below it.
const KEYBOARD_CLEARANCE = 64;

/** A padded, scrolling column that keeps the focused field above the keyboard. */
export function ScrollContent({children}: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {padding: space.lg, gap: space.lg},
});
