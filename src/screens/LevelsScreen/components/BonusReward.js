import { Image, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { getRewardDetails } from '../../../components/progress/rewardDetails';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.levels;
const PICTURE_SIZE = 44;

/** A level's second reward, under the sign of its stop. */
export function BonusReward({ layout, reward, onPress }) {
  const { name, image, tint } = getRewardDetails(reward);
  const { x, y, isLeft } = layout.stops[reward.level - 1];
  const inset =
    (isLeft ? x : layout.width - x) + layout.isletWidth / 2 + spacing.xs;

  return (
    <PressableScale
      label={text.describeBonus(reward.level, name)}
      onPress={() => onPress(reward)}
      style={[
        styles.pill,
        { top: y + spacing.md, backgroundColor: tint },
        isLeft ? { left: inset } : { right: inset },
      ]}
    >
      <Image source={image} resizeMode="contain" style={styles.picture} />
      <AppText variant="captionBold">{text.bonus(name)}</AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    ...shadows.card,
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
