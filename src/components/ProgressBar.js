import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../theme';

/** A horizontal bar that animates to `progress`, a fraction in [0, 1]. */
export function ProgressBar({ progress, label, color = colors.xp, style }) {
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationsMs.slow }),
  }));

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
