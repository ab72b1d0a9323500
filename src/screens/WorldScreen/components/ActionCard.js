import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Skeleton } from '../../../components/Skeleton';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const IMAGE_SIZE = 64;

/** A card with a square `image`. It ends in `accessory`, or else in a disc with `icon`. */
export function ActionCard({
  caption,
  title,
  image,
  icon,
  accessory,
  onPress,
}) {
  return (
    <PressableScale
      label={`${caption}: ${title}`}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.image}>{image}</View>
      <View style={styles.text}>
        <AppText variant="captionBold" color={colors.accentText}>
          {caption}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {accessory ?? (
        <View style={styles.action}>
          <Gradient direction="diagonal" style={StyleSheet.absoluteFill} />
          <Icon name={icon} size={26} color={colors.textInverse} />
        </View>
      )}
    </PressableScale>
  );
}

export function ActionCardSkeleton() {
  return (
    <View accessible aria-label={strings.common.loading} style={styles.card}>
      <Skeleton style={styles.image} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton style={styles.skeletonCaption} />
        <Skeleton style={styles.skeletonTitle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  image: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  text: { flex: 1 },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  skeletonText: { gap: spacing.sm },
  skeletonCaption: { width: '35%', height: 12 },
  skeletonTitle: { width: '70%', height: 18 },
});
