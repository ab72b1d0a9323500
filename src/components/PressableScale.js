import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks while it is pressed. `label` is its accessible name. */
export function PressableScale({
  label,
  role = 'button',
  pressedScale = 0.94,
  style,
  ...pressableProps
}) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  function animateScale(targetScale) {
    scale.value = withTiming(targetScale, { duration: durationsMs.fast });
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
