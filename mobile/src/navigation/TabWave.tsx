import {durationMs, palette} from '@shared/constants/theme.config';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

const WAVE_SHAPE = 'M0 70 C38 70 34 3 80 3 C126 3 122 70 160 70 Z';
const WIDTH_IN_TABS = 1.8;
// A translucent fill keeps the labels on it at a contrast of 4.5:1.
const FILL_OPACITY = 0.2;

interface TabWaveProps {
  tabIndex: number;
  tabWidth: number;
}

/** Springs under the active tab. */
export function TabWave({tabIndex, tabWidth}: TabWaveProps): ReactNode {
  const width = tabWidth * WIDTH_IN_TABS;
  const targetOffset = (tabIndex + 0.5) * tabWidth - width / 2;
  const offset = useSharedValue(targetOffset);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    offset.set(
      withSpring(targetOffset, {duration: durationMs.long, dampingRatio: 0.75}),
    );
  }, [offset, targetOffset]);

  return (
    <Animated.View style={[styles.wave, {width}, animatedStyle]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 70"
        preserveAspectRatio="none">
        <Path d={WAVE_SHAPE} fill={palette.wave} fillOpacity={FILL_OPACITY} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wave: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
