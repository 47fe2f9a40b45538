import {MIN_TOUCH_SIZE} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Pressable, type PressableProps} from 'react-native-gesture-handler';

interface SwipeablePressableProps extends Omit<PressableProps, 'style'> {
  style: StyleProp<ViewStyle>;
}

/** A button inside a swipeable row. Unlike React Native's Pressable, its press is cancelled by the swipe. */
export function SwipeablePressable({
  style,
  ...props
}: SwipeablePressableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, alignItems: 'center'},
  pressed: {opacity: 0.65},
});
