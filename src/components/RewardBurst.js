import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { colors, radii } from '../theme';

const PARTICLE_COLORS = [
  colors.xp,
  colors.card,
  colors.accent,
  colors.tints.green,
  colors.looseParts,
];
const PARTICLE_COUNT = 16;
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = ((index + 0.5) / PARTICLE_COUNT) * 2 * Math.PI;
  const distanceScale = index % 2 === 0 ? 1 : 0.76;
  return {
    x: Math.cos(angle) * 145 * distanceScale,
    y: Math.sin(angle) * 92 * distanceScale,
    rotationDeg: index * 67,
    color: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  };
});

function Particle({ particle: { x, y, rotationDeg, color }, progress }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.value },
      { translateY: y * progress.value },
      { rotate: `${rotationDeg * progress.value}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor: color }, animatedStyle]}
    />
  );
}

/** Springs `children` into view, and scatters confetti from behind them. */
export function RewardBurst({ hasConfetti = true, children }) {
  const progress = useSharedValue(0);
  const rewardStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: progress.value },
      { rotate: `${(progress.value - 1) * 60}deg` },
    ],
  }));

  useEffect(() => {
    progress.value = withSpring(1, { duration: 500, dampingRatio: 0.55 });
  }, [progress]);

  return (
    <View aria-hidden style={styles.stage}>
      <View style={styles.halo} />
      {hasConfetti &&
        PARTICLES.map((particle, index) => (
          <Particle key={index} particle={particle} progress={progress} />
        ))}
      <Animated.View style={rewardStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: 200,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: 176,
    height: 176,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.18,
  },
  particle: { position: 'absolute', width: 12, height: 8, borderRadius: 2 },
});
