import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../../theme';
import { Icon } from '../Icon';

/** A heart that pops when `isLiked` becomes true. In a recycled cell, key it by the design's id. */
export function AnimatedHeart({ isLiked, size = 20, color = colors.like }) {
  const progress = useSharedValue(1);
  const wasLikedRef = useRef(isLiked);
  const heartStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.value, [0, 0.5, 1], [0.6, 1.45, 1]) },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ scale: 0.6 + 1.6 * progress.value }],
  }));

  useEffect(() => {
    if (isLiked && !wasLikedRef.current) {
      progress.value = 0;
      progress.value = withTiming(1, { duration: durationsMs.slow });
    }
    wasLikedRef.current = isLiked;
  }, [isLiked, progress]);

  return (
    <View>
      <Animated.View style={[styles.ring, { borderColor: color }, ringStyle]} />
      <Animated.View style={heartStyle}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={size}
          color={color}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
