import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {boxShadow, palette, radius, space} from '../constants/theme.config';
import {IconButton} from './IconButton';

const BUTTON_SIZE = 56;

/** The space below a list's last row that keeps it clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * space.lg;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton(props: FloatingAddButtonProps): ReactNode {
  return (
    <IconButton
      icon="plus"
      color="onPrimary"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
    boxShadow: boxShadow.floating,
  },
});
