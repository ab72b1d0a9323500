import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { useRunState } from './useRunState';

const GO_DURATION_MS = 500;

function CountdownBadge({ number }) {
  const label = number > 0 ? String(number) : strings.mazeRun.player.go;
  const scale = useSharedValue(0.5);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{ scale: scale.value }],
  }));
  useAnnouncement(label);

  useEffect(() => {
    scale.value = withSpring(1, { duration: 300, dampingRatio: 0.5 });
    if (number === 0) {
      const timeoutId = setTimeout(() => opacity.set(0), GO_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [number, opacity, scale]);

  return (
    <Animated.View style={[styles.badge, animatedStyle]}>
      <AppText variant="display">{label}</AppText>
    </Animated.View>
  );
}

export function Countdown({ controller }) {
  const number = useRunState(controller, 'countdownNumber');
  return (
    <View aria-hidden pointerEvents="none" style={styles.container}>
      <CountdownBadge key={number} number={number} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    alignItems: 'center',
  },
  badge: {
    minWidth: 78,
    minHeight: 78,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.xp,
    ...shadows.floating,
  },
});
