import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { DIRECTIONS } from '../../maze/grid';
import { rotateHeading } from '../../maze/run/headings';
import { PadInput } from '../../maze/run/touchInputs';
import { colors, radii, shadows } from '../../theme';
import { strings } from '../../translations';
import { Icon } from '../Icon';
import { TouchSurface } from '../viewport/TouchSurface';
import { useRunState } from './useRunState';

export const PAD_SIZE = 176;
const BUTTON_SIZE = 58;
const BUTTON_OFFSET = (PAD_SIZE - BUTTON_SIZE) / 2;
const RELATIVE_ICONS = {
  up: 'arrow-up-bold',
  right: 'arrow-right-top-bold',
  down: 'arrow-u-down-left-bold',
  left: 'arrow-left-top-bold',
};

function PadButton({
  control,
  isRelative,
  isBlocked,
  pressedControl,
  onActivate,
}) {
  const { x, y } = DIRECTIONS[control];
  const { relativeControls, controls } = strings.mazeRun.player;
  const animatedStyle = useAnimatedStyle(() => {
    const isPressed = pressedControl.value === control;
    return {
      backgroundColor: isPressed ? colors.xp : colors.card,
      transform: [{ scale: isPressed ? 0.92 : 1 }],
    };
  });
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={(isRelative ? relativeControls : controls)[control]}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[
        styles.button,
        { left: BUTTON_OFFSET * (1 + x), top: BUTTON_OFFSET * (1 + y) },
        animatedStyle,
      ]}
    >
      <Icon
        name={isRelative ? RELATIVE_ICONS[control] : `arrow-${control}-bold`}
        size={28}
        color={isBlocked ? colors.secondaryEdge : colors.text}
      />
    </Animated.View>
  );
}

/**
 * Four buttons under one touch surface, so that a thumb can slide from one to the next. At rest,
 * arrows that point at a wall fade, because first person cannot see to either side.
 */
export function DirectionPad({ controller, isRelative }) {
  const cell = useRunState(controller, 'restingCell');
  const heading = useRunState(controller, 'restingHeading');
  const isBlocked = control =>
    cell !== null &&
    !controller.simulation.canMove(
      isRelative ? rotateHeading(heading, control) : control,
      cell,
    );
  const pressedControl = useSharedValue(null);
  const input = useMemo(
    () =>
      new PadInput(PAD_SIZE, {
        onPress(control) {
          pressedControl.value = control;
          controller.pressControl(control, { isRelative });
        },
        onRelease(control) {
          pressedControl.value = null;
          controller.releaseControl(control);
        },
      }),
    [controller, isRelative, pressedControl],
  );
  useEffect(() => () => input.cancelGesture(), [input]);

  return (
    <TouchSurface arbiter={input} testID="direction-pad" style={styles.pad}>
      <View pointerEvents="none" style={styles.disc} />
      {Object.keys(DIRECTIONS).map(control => (
        <PadButton
          key={control}
          control={control}
          isRelative={isRelative}
          isBlocked={isBlocked(control)}
          pressedControl={pressedControl}
          onActivate={() => controller.swipeControl(control, { isRelative })}
        />
      ))}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  pad: { width: PAD_SIZE, height: PAD_SIZE },
  disc: {
    position: 'absolute',
    inset: 6,
    borderRadius: radii.pill,
    backgroundColor: `${colors.text}47`,
  },
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    ...shadows.card,
  },
});
