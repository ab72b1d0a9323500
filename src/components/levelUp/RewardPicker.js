import { Image, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { PressableScale } from '../PressableScale';
import { getRewardDetails } from '../progress/rewardDetails';

/** A row of the rewards of several levels; the selected one is described below it. */
export function RewardPicker({ rewards, selectedIndex, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={strings.progress.levelUp.rewardList}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {rewards.map((reward, index) => {
        const { name, image, tint } = getRewardDetails(reward);
        return (
          <PressableScale
            key={reward.id}
            role="radio"
            label={name}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[
              styles.tile,
              { backgroundColor: tint, borderColor: tint },
              index === selectedIndex && styles.selectedTile,
            ]}
          >
            <Image source={image} resizeMode="contain" style={styles.picture} />
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tile: { borderWidth: 4, borderRadius: radii.control + spacing.xs },
  selectedTile: { borderColor: colors.xp, backgroundColor: colors.card },
  picture: { width: sizes.touchTarget, height: sizes.touchTarget },
});
