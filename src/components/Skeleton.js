import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block; `style` gives it the shape of the content that is loading. */
export function Skeleton({ style }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.45, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return <Animated.View style={[styles.block, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.control, backgroundColor: colors.border },
});
