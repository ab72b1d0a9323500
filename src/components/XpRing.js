import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, durationsMs } from '../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_FRACTION = 0.08;

/** A decorative ring around `children` that fills clockwise to `progress`, in [0, 1]. */
export function XpRing({ size, progress, children }) {
  const center = size / 2;
  const strokeWidth = size * STROKE_FRACTION;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.value = withTiming(progress, {
      duration: durationsMs.slow,
    });
  }, [animatedProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.value),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors.xp}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
