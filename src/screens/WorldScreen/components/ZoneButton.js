import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Holds the longest zone name at the largest text size. */
const MAX_LABEL_WIDTH = 164;

/** The label's centre: under the landmark, but on its own half of the island. */
function getLabelCenter(bounds, labelWidth, windowWidth) {
  const middle = windowWidth / 2;
  const offset = bounds.left + bounds.width / 2 - middle;
  const minOffset = labelWidth / 2 + spacing.xs;
  return middle + Math.sign(offset) * Math.max(Math.abs(offset), minOffset);
}

/** One touch target over a landmark's `bounds` and the label at its foot. */
export function ZoneButton({
  name,
  label = strings.world.visitZone(name),
  icon,
  bounds,
  isHighlighted = false,
  onPress,
}) {
  const { width: windowWidth } = useWindowDimensions();
  const [labelWidth, setLabelWidth] = useState(0);
  const width = Math.max(bounds.width, labelWidth);
  const placement = {
    left: getLabelCenter(bounds, labelWidth, windowWidth) - width / 2,
    top: bounds.top,
    width,
    height: bounds.height,
  };
  return (
    <PressableScale
      label={label}
      pressedScale={0.9}
      onPress={onPress}
      style={[styles.target, placement]}
    >
      <View pointerEvents="box-none" style={styles.labelArea}>
        <View
          onLayout={({ nativeEvent }) =>
            setLabelWidth(nativeEvent.layout.width)
          }
          style={[styles.label, isHighlighted && styles.highlightedLabel]}
        >
          <Icon
            name={icon}
            size={17}
            color={isHighlighted ? colors.text : colors.primary}
          />
          <AppText variant="captionBold" numberOfLines={1}>
            {name}
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    transformOrigin: 'bottom',
  },
  // Wider than the target, so that the label's measured width does not depend on it.
  labelArea: { width: MAX_LABEL_WIDTH, alignItems: 'center' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  highlightedLabel: { backgroundColor: colors.xp },
});
