import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useChallengeResult } from '../../../hooks/useChallenge';
import { useChallengeDraft } from '../../../hooks/useChallengeDraft';
import { radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { BriefSheet } from './BriefSheet';
import { getCardLayout } from './cardLayout';
import {
  countMetGoals,
  createGoals,
  createSubmittedGoals,
  toggleId,
} from './goals';
import { GoalsCard } from './GoalsCard';
import { HandInSheet } from './HandInSheet';
import { Pop } from './Pop';
import { useCriterionResults } from './useCriterionResults';

const text = strings.goals;

const SUBMISSION_CHIPS = {
  starred: { tone: 'xp', icon: 'star' },
  done: { tone: 'success', icon: 'check-bold' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  otherDesign: { tone: 'plain', icon: 'check-bold' },
};

function getSubmissionState(
  { submission, isSubmissionPending, status },
  designId,
) {
  if (submission.designId !== designId) {
    return 'otherDesign';
  }
  return isSubmissionPending ? 'pending' : status;
}

function ChallengeControls({ challenge, saver, arbiter, onHint }) {
  const { document, design } = saver;
  const { criteria, exportScale, submission, submissionFailureMessage } =
    challenge;
  const [draft, updateDraft] = useChallengeDraft(design.id);
  const [openSheet, setOpenSheet] = useState(null);
  const results = useCriterionResults(criteria, document, arbiter);
  const isSubmitted = submission?.designId === design.id;
  const goals = isSubmitted
    ? createSubmittedGoals(criteria, submission)
    : createGoals(criteria, results, draft.checkedCriterionIds);
  const isReady = !submission && countMetGoals(goals) === goals.length;
  const submissionState =
    submission && getSubmissionState(challenge, design.id);

  useEffect(() => {
    if (!saver.hasFile) {
      document.setExportScale(exportScale);
    }
  }, [document, exportScale, saver]);

  const wasReady = useRef(isReady);
  useEffect(() => {
    if (isReady && !wasReady.current && !openSheet) {
      onHint({ icon: 'star', message: text.allMet });
    }
    wasReady.current = isReady;
  }, [isReady, onHint, openSheet]);

  const closeSheet = () => setOpenSheet(null);
  const toggleGoal = criterionId =>
    updateDraft({
      checkedCriterionIds: toggleId(draft.checkedCriterionIds, criterionId),
    });

  return (
    <>
      <GoalsCard
        goals={goals}
        isSubmitted={isSubmitted}
        onToggleGoal={toggleGoal}
        onOpenBrief={() => setOpenSheet('brief')}
      />
      {submissionFailureMessage && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={text.submissionStates.failed}
          message={submissionFailureMessage}
          style={styles.failure}
        />
      )}
      <Pop isActive={isReady} peakScale={1.2} style={styles.action}>
        {submission ? (
          <Chip
            {...SUBMISSION_CHIPS[submissionState]}
            label={text.submissionStates[submissionState]}
            style={shadows.card}
          />
        ) : (
          <Button
            isCompact
            variant={isReady ? 'xp' : 'secondary'}
            icon={isReady ? 'star' : 'send'}
            label={text.handIn}
            onPress={() => setOpenSheet('handIn')}
          />
        )}
      </Pop>
      <BriefSheet
        isVisible={openSheet === 'brief'}
        challenge={challenge}
        ideaId={submission?.ideaId ?? draft.ideaId}
        onClose={closeSheet}
      />
      <HandInSheet
        isVisible={openSheet === 'handIn'}
        challenge={challenge}
        goals={goals}
        saver={saver}
        onToggleGoal={toggleGoal}
        onClose={closeSheet}
      />
    </>
  );
}

/** The goals card, the Hand in button and their sheets, over the work area of a challenge's design. */
export function ChallengeOverlay(controlsProps) {
  const { challenge, isLoading } = useChallengeResult(
    controlsProps.saver.design.challengeId,
  );
  const { width } = getCardLayout(useWindowDimensions());

  return (
    <View pointerEvents="box-none" style={styles.overlay}>
      {challenge && (
        <ChallengeControls challenge={challenge} {...controlsProps} />
      )}
      {!challenge && isLoading && (
        <Skeleton style={[styles.skeleton, { width }]} />
      )}
      {!challenge && !isLoading && (
        <Notice
          icon="cloud-off-outline"
          message={text.unavailable}
          style={{ width }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.md,
    bottom: spacing.sm,
    left: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  action: { marginTop: 'auto' },
  failure: { width: '100%', maxWidth: sizes.panelMaxWidth, ...shadows.card },
  skeleton: { height: 96, borderRadius: radii.card },
});
