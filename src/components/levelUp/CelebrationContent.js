import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PressableScale } from '../PressableScale';
import { hasRewardAction, useRewardAction } from '../progress/useRewardAction';
import { CelebrationStage } from './CelebrationStage';
import { RewardCard } from './RewardCard';
import { RewardPicker } from './RewardPicker';

const text = strings.progress.levelUp;

function getRewardRank(reward) {
  if (!hasRewardAction(reward)) {
    return 0;
  }
  return reward.type === 'tool' ? 2 : 1;
}

/** Tools that can be tried come first, then decorations; within each, the newest. */
function sortRewards(rewards) {
  return [...rewards].sort(
    (first, second) =>
      getRewardRank(second) - getRewardRank(first) ||
      second.level - first.level,
  );
}

/** `onAction(run)` is called for "Try it" and "See it". `rewards` is empty above level 20. */
export function CelebrationContent({
  level,
  levelCount,
  rewards,
  onClose,
  onAction,
}) {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const sortedRewards = sortRewards(rewards);
  const reward = sortedRewards[selectedIndex];
  const action = useRewardAction(reward);

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.spacer} />
      <View style={styles.panel}>
        <AppText
          role="heading"
          variant="display"
          color={colors.textInverse}
          align="center"
          style={styles.headingText}
        >
          {text.heading(level)}
        </AppText>
        <AppText
          variant="subheading"
          color={colors.textInverse}
          align="center"
          style={styles.headingText}
        >
          {levelCount > 1
            ? text.severalLevels(levelCount)
            : text.oneLevel(user.displayName)}
        </AppText>
      </View>
      <CelebrationStage user={user} />
      <View style={[styles.panel, styles.footer]}>
        {rewards.length > 1 && (
          <RewardPicker
            rewards={sortedRewards}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
        {reward && <RewardCard reward={reward} />}
        {action ? (
          <View>
            <Button
              variant="xp"
              label={action.label}
              icon={action.icon}
              onPress={() => onAction(action.run)}
            />
            <PressableScale
              label={text.keepGoing}
              onPress={onClose}
              style={styles.dismissButton}
            >
              <AppText variant="subheading" color={colors.textInverse}>
                {text.keepGoing}
              </AppText>
            </PressableScale>
          </View>
        ) : (
          <Button
            variant="xp"
            label={text.keepGoing}
            icon="arrow-right-bold"
            onPress={onClose}
            style={styles.onlyButton}
          />
        )}
      </View>
      <View style={styles.spacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', overflow: 'hidden' },
  spacer: { flexGrow: 1 },
  // Above the animation, which overflows its stage.
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    paddingHorizontal: spacing.lg,
  },
  // Stays legible while confetti passes behind it.
  headingText: {
    textShadowColor: colors.primaryEdge,
    textShadowOffset: { width: 0, height: 2 },
    textShadowRadius: 4,
  },
  footer: { gap: spacing.md },
  dismissButton: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Keeps the layout still when the selected reward changes.
  onlyButton: { marginBottom: sizes.touchTarget },
});
