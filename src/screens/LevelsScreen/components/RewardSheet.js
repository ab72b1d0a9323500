import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { PictureStage } from '../../../components/progress/PictureStage';
import { getRewardDetails } from '../../../components/progress/rewardDetails';
import { useModalExit } from '../../../components/progress/useModalExit';
import { useRewardAction } from '../../../components/progress/useRewardAction';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { getXpAtLevel } from '../../../config/levelRewards';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress;

/** Describes one level's reward, and leads to it or to the XP that unlocks it. */
export function RewardSheet({ isVisible, reward, user, onEarnXp, onClose }) {
  const { name, description, image, tint } = getRewardDetails(reward);
  const { closeThenRun, onHidden } = useModalExit(onClose);
  const rewardAction = useRewardAction(reward);
  const requiredXp = getXpAtLevel(reward.level);
  const isUnlocked = user.level >= reward.level;
  const status = isUnlocked
    ? text.levels.unlocked
    : text.levels.xpToGo(requiredXp - user.xp);
  const action = isUnlocked
    ? rewardAction
    : { label: text.earnXp, icon: 'lightbulb-on', run: onEarnXp };

  return (
    <Sheet
      isVisible={isVisible}
      title={name}
      onClose={onClose}
      onHidden={onHidden}
    >
      <PictureStage image={image} tint={tint} />
      <View style={styles.chips}>
        <Chip tone="xp" label={strings.common.level(reward.level)} />
        <Chip label={text.rewards.types[reward.type]} />
        <Chip
          tone={isUnlocked ? 'success' : 'warning'}
          icon={isUnlocked ? 'check-bold' : 'lock'}
          label={status}
        />
      </View>
      <AppText color={colors.textSecondary}>{description}</AppText>
      {!isUnlocked && (
        <ProgressBar progress={user.xp / requiredXp} label={status} />
      )}
      {action && (
        <Button
          label={action.label}
          icon={action.icon}
          onPress={() => closeThenRun(action.run)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
