import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../../assets';
import { AppText } from '../../../../components/AppText';
import { TOOL_BUTTON_HEIGHT } from '../../../../components/editor/ToolTile';
import { Icon } from '../../../../components/Icon';
import { PressableScale } from '../../../../components/PressableScale';
import { colors, radii, sizes, spacing } from '../../../../theme';

const PICTURE_SIZE = 36;

/** A rendered shape over its `title`. `color` adds a dot, and `isSelected` a tick. */
export function ShapeTile({
  type,
  title,
  color,
  isHole,
  isSelected,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...pressableProps}
    >
      <Image
        aria-hidden
        source={images.shapes[type]}
        tintColor={isHole ? colors.buildPlate.edge : undefined}
        style={styles.picture}
      />
      <AppText
        variant="captionBold"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      {isSelected && (
        <View style={styles.tick}>
          <Icon name="check-bold" size={12} color={colors.textInverse} />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    height: TOOL_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tints.violet,
  },
  selectedTile: {
    backgroundColor: colors.tints.blue,
    boxShadow: `inset 0 0 0 2px ${colors.primary}`,
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, marginTop: 2 },
  title: { fontSize: 12, lineHeight: 16 },
  dot: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  tick: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
