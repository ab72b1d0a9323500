import { useLayoutEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { UNIFORM_HANDLE_INDEX } from '../../../../modeling/solid/editing/handles';
import { colors, radii, shadows, spacing } from '../../../../theme';
import { strings } from '../../../../translations';
import { AXIS_COLORS } from '../axes';
import { useSelectionValues } from '../useSelection';

const HANDLE_INDICES = [0, 1, 2, UNIFORM_HANDLE_INDEX];
const HANDLE_COLORS = [...AXIS_COLORS, colors.modules.shaper];
const DISC_SIZE = 40;
const LABEL_WIDTH = 120;
const HIDDEN_PLACEMENT = { x: 0, y: 0, angle: 0, isVisible: false };
/** Each icon points along +x before it is turned. */
const ICONS = {
  move: 'arrow-left-right-bold',
  resize: 'arrow-right-bold',
  rotate: 'autorenew',
};

function listPlacements(tool, workArea) {
  const handles = tool.listHandles();
  const activeIndex = tool.getActiveHandleIndex();
  return HANDLE_INDICES.map(index => {
    const handle = handles.find(candidate => candidate.index === index);
    const isOtherActive = activeIndex !== null && activeIndex !== index;
    return handle && !(isOtherActive && tool.mode !== 'resize')
      ? {
          x: handle.point.x - workArea.x,
          y: handle.point.y - workArea.y,
          angle: handle.screenDirection.angle(),
          isVisible: true,
        }
      : HIDDEN_PLACEMENT;
  });
}

function Handle({ index, placements, icon, label, isActive }) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, isVisible } = placements.get()[index];
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${placements.get()[index].angle}rad` }],
  }));
  // A label sits on the far side from the shape, and above the finger during a drag.
  const labelStyle = useAnimatedStyle(() => {
    const isBelow = !isActive && Math.sin(placements.get()[index].angle) > 0;
    const offset = isActive ? 60 : 34;
    return { transform: [{ translateY: isBelow ? offset : -offset }] };
  });

  return (
    <Animated.View
      testID={`shaper-handle-${index}`}
      style={[styles.handle, positionStyle]}
    >
      <View style={[styles.disc, { backgroundColor: HANDLE_COLORS[index] }]}>
        <Animated.View style={iconStyle}>
          <Icon name={icon} color={colors.textInverse} />
        </Animated.View>
      </View>
      {label && (
        <Animated.View style={[styles.labelBox, labelStyle]}>
          <View style={[styles.label, isActive && styles.activeLabel]}>
            <AppText
              variant={isActive ? 'subheading' : 'captionBold'}
              color={isActive ? colors.textInverse : HANDLE_COLORS[index]}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </View>
        </Animated.View>
      )}
    </Animated.View>
  );
}

/**
 * Draws the tool's handles; the tool itself hit-tests them. They are views, which stay sharp on
 * Android, and follow the camera through a shared value, so orbiting causes no React commit.
 */
export function Handles({ tool, workArea }) {
  const { document, camera, mode } = tool;
  const values = useSelectionValues(document, mode);
  const activeIndex = useSyncExternalStore(document.subscribeToView, () =>
    tool.getActiveHandleIndex(),
  );
  const placements = useSharedValue(HANDLE_INDICES.map(() => HIDDEN_PLACEMENT));

  useLayoutEffect(() => {
    const updatePlacements = () =>
      placements.set(listPlacements(tool, workArea));
    updatePlacements();
    const unsubscribes = [
      camera.subscribe(updatePlacements),
      document.subscribeToView(updatePlacements),
    ];
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [camera, document, placements, tool, workArea]);

  function getLabel(index) {
    const value = values?.[index];
    return value !== undefined && (mode === 'resize' || index === activeIndex)
      ? strings.shaper.measurements.value(mode, value)
      : null;
  }

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {HANDLE_INDICES.map(index => (
        <Handle
          key={index}
          index={index}
          placements={placements}
          icon={
            index === UNIFORM_HANDLE_INDEX ? 'arrow-expand-all' : ICONS[mode]
          }
          label={getLabel(index)}
          isActive={index === activeIndex}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: -DISC_SIZE / 2,
    left: -DISC_SIZE / 2,
    width: DISC_SIZE,
    height: DISC_SIZE,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  labelBox: {
    position: 'absolute',
    left: (DISC_SIZE - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  activeLabel: { paddingVertical: spacing.xs, backgroundColor: colors.text },
});
