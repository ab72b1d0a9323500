import { useEffect } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { formatRunTime } from '../../maze/run/formatRunTime';
import { colors, radii, shadows, spacing, textStyles } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { TICK_INTERVAL_MS } from './useRunController';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const INITIAL_TEXT = formatRunTime(0);
const text = strings.mazeRun.player;

/** The elapsed time. A TextInput's text, unlike a Text's, can change without a React commit. */
export function RunTimer({ controller, targetMs }) {
  const timeText = useSharedValue(INITIAL_TEXT);
  const timeColor = useSharedValue(colors.text);
  const animatedProps = useAnimatedProps(() => ({ text: timeText.value }));
  const animatedStyle = useAnimatedStyle(() => ({ color: timeColor.value }));

  useEffect(() => {
    const intervalId = setInterval(() => {
      const elapsedMs = controller.getElapsedMs();
      timeText.value = formatRunTime(elapsedMs);
      timeColor.value =
        targetMs && elapsedMs >= targetMs ? colors.accentText : colors.text;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [controller, targetMs, timeColor, timeText]);

  return (
    <View pointerEvents="none" style={styles.card}>
      <AnimatedTextInput
        readOnly
        aria-label={text.timer}
        allowFontScaling={false}
        underlineColorAndroid="transparent"
        defaultValue={INITIAL_TEXT}
        animatedProps={animatedProps}
        style={[styles.time, animatedStyle]}
      />
      {Boolean(targetMs) && (
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {text.timeToBeat(formatRunTime(targetMs))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  time: {
    width: 112,
    height: textStyles.title.lineHeight,
    padding: 0,
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
