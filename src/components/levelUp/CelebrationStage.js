import LottieView from 'lottie-react-native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import levelUpAnimation from '../../assets/animations/level-up.json';
import { spacing } from '../../theme';
import { HeroFigure } from '../HeroFigure';

const HERO_SPRING = { duration: 900, dampingRatio: 0.45 };
const MAX_HEIGHT_FRACTION = 0.44;

/** The hero in the middle of the rays and confetti, which spread over the whole screen. */
export function CelebrationStage({ user }) {
  const { height } = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : 0.4);
  const heroStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    scale.value = withSpring(1, HERO_SPRING);
  }, [scale]);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={event => setStageHeight(event.nativeEvent.layout.height)}
      style={[styles.stage, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
    >
      <View style={[styles.animation, { width: height, height }]}>
        <LottieView
          source={levelUpAnimation}
          autoPlay={!isMotionReduced}
          loop={false}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Animated.View style={[styles.hero, heroStyle]}>
        {stageHeight > 0 && <HeroFigure maker={user} height={stageHeight} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    // Takes the free height before the spacers do.
    flexGrow: 100,
    minHeight: 120,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
  },
  animation: { position: 'absolute' },
  hero: { position: 'absolute' },
});
