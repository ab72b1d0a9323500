import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { formatDueDate } from '../../../components/assignments/dueDates';
import { ChallengeIllustration } from '../../../components/challenges/ChallengeIllustration';
import {
  getChallengeState,
  isChallengeCompleted,
} from '../../../components/challenges/challengeState';
import { formatChallengeDay } from '../../../components/challenges/formatChallengeDay';
import { SubmissionFailure } from '../../../components/challenges/SubmissionFailure';
import { XpRewardChip } from '../../../components/challenges/XpRewardChip';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ROW_IMAGE_WIDTH } from '../listLayout';
import { ChallengeStateChip } from './ChallengeStateChip';

const text = strings.challenges;

/** A past or assigned challenge. One in progress has a second button that goes straight to the editor. */
export function ChallengeRow({ challenge, onOpen, onContinue }) {
  const state = getChallengeState(challenge);
  const { assignment } = challenge;
  const feedbackLabel =
    assignment?.feedback && strings.assignments.student.hasFeedback;
  const facts = [
    assignment && !isChallengeCompleted(challenge)
      ? formatDueDate(assignment.dueDate)
      : formatChallengeDay(challenge.date),
    strings.common.modules[challenge.module],
    text.difficulties[challenge.difficulty],
  ];
  const label = [
    challenge.title,
    ...facts,
    challenge.xpReward > 0 && text.xpReward(challenge.xpReward),
    text.states[state],
    feedbackLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View testID="challenge-row" style={styles.card}>
      <PressableScale
        label={label}
        pressedScale={0.97}
        onPress={() => onOpen(challenge)}
        style={styles.summary}
      >
        <ChallengeIllustration challenge={challenge} style={styles.image}>
          {state === 'starred' && (
            <Image source={images.star} style={styles.star} />
          )}
        </ChallengeIllustration>
        <View style={styles.details}>
          <AppText variant="subheading" numberOfLines={2}>
            {challenge.title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {facts.join(' · ')}
          </AppText>
          <View style={styles.chips}>
            <XpRewardChip
              challenge={challenge}
              tone={isChallengeCompleted(challenge) ? 'neutral' : 'xp'}
            />
            <ChallengeStateChip state={state} />
            {feedbackLabel && (
              <Chip tone="warning" icon="message-text" label={feedbackLabel} />
            )}
          </View>
        </View>
      </PressableScale>
      {state === 'in_progress' && (
        <PressableScale
          label={text.keepBuildingOf(challenge.title)}
          pressedScale={0.97}
          onPress={() => onContinue(challenge)}
          style={styles.continueButton}
        >
          <AppText variant="subheading" color={colors.textInverse}>
            {text.keepBuilding}
          </AppText>
          <Icon name="arrow-right" color={colors.textInverse} />
        </PressableScale>
      )}
      <SubmissionFailure challenge={challenge} style={styles.failure} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  summary: { flexDirection: 'row' },
  image: { width: ROW_IMAGE_WIDTH },
  star: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    width: 32,
    height: 32,
  },
  details: { flex: 1, padding: spacing.md, paddingRight: spacing.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  continueButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.primary,
  },
  failure: { borderRadius: 0 },
});
