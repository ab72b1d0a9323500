import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { TeacherFeedback } from '../../../components/assignments/TeacherFeedback';
import { Button } from '../../../components/Button';
import { ChallengeIllustration } from '../../../components/challenges/ChallengeIllustration';
import {
  getChallengeState,
  isChallengeCompleted,
} from '../../../components/challenges/challengeState';
import { ChallengeTags } from '../../../components/challenges/ChallengeTags';
import { SubmissionFailure } from '../../../components/challenges/SubmissionFailure';
import { XpRewardChip } from '../../../components/challenges/XpRewardChip';
import { Chip } from '../../../components/Chip';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useListLayout } from '../listLayout';
import { ChallengeStateChip } from './ChallengeStateChip';

const text = strings.challenges;

function MainButton({ challenge, onOpen, onContinue }) {
  if (challenge.status === 'in_progress') {
    return (
      <Button
        label={text.keepBuilding}
        icon="hammer"
        onPress={() => onContinue(challenge)}
      />
    );
  }
  const isCompleted = isChallengeCompleted(challenge);
  return (
    <Button
      variant={isCompleted ? 'secondary' : 'primary'}
      label={isCompleted ? text.seeResult : text.start}
      icon={isCompleted ? 'check-circle' : 'lightbulb-on'}
      onPress={() => onOpen(challenge)}
    />
  );
}

/** Today's challenge or the next assignment: its image above the text on a phone, and beside it on a tablet. */
export function FeatureCard({ challenge, badge, testID, onOpen, onContinue }) {
  const { isWide, todayImageHeight } = useListLayout();
  const state = getChallengeState(challenge);
  const label = [
    badge,
    challenge.title,
    challenge.xpReward > 0 && text.xpReward(challenge.xpReward),
    text.states[state],
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View testID={testID} style={[styles.card, isWide && styles.wideCard]}>
      <PressableScale
        label={label}
        pressedScale={0.98}
        onPress={() => onOpen(challenge)}
        style={isWide ? styles.wideImage : { height: todayImageHeight }}
      >
        <ChallengeIllustration challenge={challenge} style={styles.image}>
          {state === 'starred' && (
            <Image source={images.star} style={styles.star} />
          )}
        </ChallengeIllustration>
        <View style={styles.chips}>
          <Chip tone="plain" label={badge} />
          <XpRewardChip challenge={challenge} />
        </View>
        {state !== 'not_started' && (
          <ChallengeStateChip state={state} tone="plain" style={styles.state} />
        )}
      </PressableScale>
      <View style={[styles.details, isWide && styles.wideDetails]}>
        <AppText role="heading" variant={isWide ? 'title' : 'heading'}>
          {challenge.title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.brief}>
          {challenge.brief}
        </AppText>
        <ChallengeTags challenge={challenge} />
        <TeacherFeedback challenge={challenge} />
        <SubmissionFailure challenge={challenge} />
        <MainButton
          challenge={challenge}
          onOpen={onOpen}
          onContinue={onContinue}
        />
      </View>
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
  wideCard: { flexDirection: 'row' },
  wideImage: { width: '48%', minHeight: 300 },
  image: { flex: 1 },
  star: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    width: 64,
    height: 64,
  },
  chips: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  state: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  wideDetails: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.xl,
  },
  brief: { marginTop: -spacing.sm },
});
