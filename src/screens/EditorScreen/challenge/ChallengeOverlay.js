import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useChallengeResult } from '../../../hooks/useChallenge';
import { useChallengeDraft } from '../../../hooks/useChallengeDraft';
import { radii, shadows, spacing } from '../../../theme';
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

function ChallengeControls({
  challenge,
  saver,
  arbiter,
  isHandingIn,
  onHandingInChange,
  onSheetHeightChange,
  onHint,
}) {
  const { document, design } = saver;
  const { criteria, exportScale, submission, submissionFailureMessage } =
    challenge;
  const [draft, updateDraft] = useChallengeDraft(design.id);
  const [isBriefVisible, setIsBriefVisible] = useState(false);
  const results = useCriterionResults(criteria, saver, arbiter);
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
    if (isReady && !wasReady.current && !isHandingIn) {
      onHint({ icon: 'star', message: text.allMet });
    }
    wasReady.current = isReady;
  }, [isHandingIn, isReady, onHint]);

  const toggleGoal = criterionId =>
    updateDraft({
      checkedCriterionIds: toggleId(draft.checkedCriterionIds, criterionId),
    });

  return (
    <>
      <GoalsCard
        goals={goals}
        module={design.module}
        isSubmitted={isSubmitted}
        onToggleGoal={toggleGoal}
        onOpenBrief={() => setIsBriefVisible(true)}
      />
      <View pointerEvents="box-none" style={styles.actions}>
        {submissionFailureMessage && (
          <Chip
            tone="warning"
            icon="alert-circle"
            label={text.submissionStates.failed}
            style={shadows.card}
          />
        )}
        <Pop isActive={isReady} peakScale={1.2}>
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
              onPress={() => onHandingInChange(true)}
            />
          )}
        </Pop>
      </View>
      <BriefSheet
        isVisible={isBriefVisible}
        challenge={challenge}
        ideaId={submission?.ideaId ?? draft.ideaId}
        onClose={() => setIsBriefVisible(false)}
      />
      <HandInSheet
        isVisible={isHandingIn}
        challenge={challenge}
        goals={goals}
        saver={saver}
        onToggleGoal={toggleGoal}
        onHeightChange={onSheetHeightChange}
        onClose={() => onHandingInChange(false)}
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
  actions: { marginTop: 'auto', alignItems: 'flex-start', gap: spacing.xs },
  skeleton: { height: 96, borderRadius: radii.card },
});
