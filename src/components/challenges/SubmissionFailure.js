import { StyleSheet, View } from 'react-native';
import { useChallengeActions } from '../../hooks/useChallengeActions';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { showToast } from '../toast';

/** The server's reason for refusing a submission, with a retry. Empty for any other state. */
export function SubmissionFailure({ challenge, style }) {
  return challenge.submissionFailureMessage ? (
    <FailurePanel challenge={challenge} style={style} />
  ) : null;
}

function FailurePanel({ challenge, style }) {
  const { retrySubmission } = useChallengeActions();
  const { startChallenge } = useEditorNavigation();

  async function retryOrExplain() {
    if (challenge.isReflectionRejected) {
      // The same words would be refused again. The hand-in sheet still has them.
      startChallenge(challenge);
      return;
    }
    try {
      await retrySubmission(challenge.id);
    } catch (error) {
      showToast({ type: 'error', message: error.userMessage });
    }
  }

  return (
    <View style={[styles.panel, style]}>
      <View role="alert" style={styles.text}>
        <AppText variant="captionBold" color={colors.warningText}>
          {strings.challenges.submissionFailed}
        </AppText>
        <AppText variant="caption">
          {challenge.submissionFailureMessage}
        </AppText>
      </View>
      <Button
        isCompact
        variant="secondary"
        label={
          challenge.isReflectionRejected
            ? strings.challenges.changeReflection
            : strings.common.tryAgain
        }
        aria-label={
          challenge.isReflectionRejected
            ? strings.challenges.changeReflectionOf(challenge.title)
            : strings.challenges.retrySubmissionOf(challenge.title)
        }
        onPress={retryOrExplain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tints.orange,
  },
  text: { flex: 1 },
});
