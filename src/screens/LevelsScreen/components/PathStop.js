import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Islet, ISLET_ASPECT_RATIO } from '../../../components/progress/Islet';
import { colors, radii, shadows, spacing } from '../../../theme';

const PICTURE_FRACTION = 0.7;

/** Positions a stop's row so that its islet is centred on `stop`, with the sign on the inner side. */
export function getStopStyle({ width, isletWidth }, { x, y, isLeft }) {
  const outerInset = (isLeft ? x : width - x) - isletWidth / 2;
  return [
    styles.stop,
    isLeft ? styles.leftStop : styles.rightStop,
    isLeft ? { left: outerInset } : { right: outerInset },
    {
      top: y - isletWidth * 0.62,
      maxWidth: width - outerInset - spacing.md,
    },
  ];
}

/** An islet with `image` standing on it and the level's number in front. */
export function StopIslet({ width, level, image, isReached }) {
  const pictureSize = width * PICTURE_FRACTION;
  return (
    <View
      style={[
        styles.islet,
        { width, height: width * 0.34 + width / ISLET_ASPECT_RATIO },
      ]}
    >
      <Islet width={width} hasGrass={isReached} style={styles.ground} />
      {image && (
        <Image
          source={image}
          resizeMode="contain"
          style={{ width: pictureSize, height: pictureSize }}
        />
      )}
      <View style={[styles.number, isReached && styles.reachedNumber]}>
        {!isReached && (
          <Icon name="lock" size={14} color={colors.textSecondary} />
        )}
        <AppText variant="subheading">{level}</AppText>
      </View>
    </View>
  );
}

/** The card beside an islet. `note` is a highlighted last line. */
export function StopSign({ caption, title, note, isHighlighted }) {
  return (
    <View style={[styles.sign, isHighlighted && styles.highlightedSign]}>
      <AppText variant="subheading">{title}</AppText>
      <AppText
        variant={note ? 'captionBold' : 'caption'}
        color={note ? colors.accentText : colors.textSecondary}
      >
        {note ?? caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { position: 'absolute', alignItems: 'center', gap: spacing.xs },
  leftStop: { flexDirection: 'row' },
  rightStop: { flexDirection: 'row-reverse' },
  islet: { alignItems: 'center' },
  ground: { position: 'absolute', bottom: 0 },
  number: {
    position: 'absolute',
    bottom: -2,
    minWidth: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  reachedNumber: { backgroundColor: colors.xp },
  sign: {
    flexShrink: 1,
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.control + spacing.xs,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  highlightedSign: { borderColor: colors.xp },
});
