import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { getRewardDetails } from '../../../components/progress/rewardDetails';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const BUBBLE_SIZE = 58;

/** A level's second reward. It floats below its islet on the outer side, clear of the bridge and the hero. */
export function BonusReward({ layout, reward, user, onPress }) {
  const { name, image, tint } = getRewardDetails(reward);
  const { x, y, isLeft } = layout.stops[reward.level - 1];
  const inset =
    (isLeft ? x : layout.width - x) - layout.isletWidth / 2 - spacing.xs;
  const isUnlocked = user.level >= reward.level;

  return (
    <PressableScale
      label={strings.progress.levels.describeBonus(reward.level, name)}
      onPress={() => onPress(reward)}
      style={[
        styles.bubble,
        { top: y + layout.isletWidth * 0.32, backgroundColor: tint },
        isLeft ? { left: inset } : { right: inset },
      ]}
    >
      <Image source={image} resizeMode="contain" style={styles.picture} />
      <View style={[styles.status, isUnlocked && styles.unlockedStatus]}>
        <Icon
          name={isUnlocked ? 'check-bold' : 'lock'}
          size={12}
          color={colors.text}
        />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    ...shadows.card,
  },
  picture: { width: BUBBLE_SIZE - 10, height: BUBBLE_SIZE - 10 },
  status: {
    position: 'absolute',
    bottom: -spacing.md,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  unlockedStatus: { backgroundColor: colors.xp },
});
