import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../../theme';

/** Scales up to `peakScale` and back each time `isActive` turns true. Reduced motion skips it. */
export function Pop({ isActive, peakScale = 1.5, style, ...viewProps }) {
  const scale = useSharedValue(1);
  const wasActive = useRef(isActive);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    if (isActive && !wasActive.current) {
      scale.value = withSequence(
        withTiming(peakScale, { duration: durationsMs.fast }),
        withTiming(1, { duration: durationsMs.fast }),
      );
    }
    wasActive.current = isActive;
  }, [isActive, peakScale, scale]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
