import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** Holds the longest zone name at the largest text size. */
const MIN_WIDTH = 164;

/** One touch target over a landmark's `bounds` and the label at its foot. */
export function ZoneButton({
  name,
  label = strings.world.visitZone(name),
  icon,
  bounds,
  isHighlighted = false,
  onPress,
}) {
  const width = Math.max(bounds.width, MIN_WIDTH);
  const placement = {
    left: bounds.left - (width - bounds.width) / 2,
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
      <View style={[styles.label, isHighlighted && styles.highlightedLabel]}>
        <Icon
          name={icon}
          size={17}
          color={isHighlighted ? colors.text : colors.primary}
        />
        <AppText variant="captionBold" numberOfLines={1}>
          {name}
        </AppText>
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
