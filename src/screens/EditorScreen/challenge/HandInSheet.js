import { useCallback, useEffect, useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useChallengeActions } from '../../../hooks/useChallengeActions';
import { useChallengeDraft } from '../../../hooks/useChallengeDraft';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useChallengeResultHold } from '../../../hooks/useXpToasts';
import { strings } from '../../../translations';
import { ModelSheet } from '../components/ModelSheet';
import { useReturnToChallenges } from '../hooks/useReturnToChallenges';
import { ReflectionStep } from './ReflectionStep';
import { RefusalStep, ResultStep, SendingStep } from './ResultStep';
import { EmptyStep, TestActions, TestStep } from './TestStep';

const text = strings.goals;

/** After this long without a reply, the result is shown as queued. */
export const REPLY_TIMEOUT_MS = 5000;

const TITLES = {
  empty: text.test.emptyTitle,
  test: text.test.title,
  reflection: text.reflection.title,
  sending: text.result.sending,
  refused: text.submissionStates.failed,
  done: text.result.doneTitle,
  starred: text.result.starTitle,
};

/** Whether to keep waiting for the server before a queued submission's result is shown. */
function useIsAwaitingReply(isPending) {
  const { isOffline } = useSyncStatus();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isPending) {
      setHasTimedOut(false);
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setHasTimedOut(true),
      isOffline ? 0 : REPLY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOffline, isPending]);

  return isPending && !isOffline && !hasTimedOut;
}

/** The hand-in flow: the Test step, the reflection, and the result. The model shows above it. */
export function HandInSheet({
  isVisible,
  challenge,
  goals,
  saver,
  onToggleGoal,
  onHeightChange,
  onClose,
}) {
  const { document, design } = saver;
  const [draft, updateDraft] = useChallengeDraft(design.id);
  const { submitChallenge } = useChallengeActions();
  const returnToChallenges = useReturnToChallenges();
  const [phase, setPhase] = useState('test');
  const isAwaitingReply = useIsAwaitingReply(challenge.isSubmissionPending);
  const shouldLeaveOnHide = useRef(false);
  useChallengeResultHold(isVisible);

  const storeReflection = useCallback(
    reflection => updateDraft({ reflection }),
    [updateDraft],
  );

  async function submitDesign(reflection) {
    if (!(await saver.save({ shouldUpload: true }))) {
      throw new Error(
        `design ${design.id} must be saved before it is submitted`,
      );
    }
    await submitChallenge({
      challenge,
      designId: design.id,
      results: goals.map(({ id, isMet }) => ({ criterionId: id, isMet })),
      ideaId: draft.ideaId,
      reflection,
    });
    setPhase('submitted');
  }

  // iOS cannot remove a screen while it presents a modal, so the sheet closes first.
  function finishChallenge() {
    shouldLeaveOnHide.current = true;
    onClose();
  }

  function handleHidden() {
    setPhase('test');
    if (shouldLeaveOnHide.current) {
      shouldLeaveOnHide.current = false;
      returnToChallenges();
    }
  }

  function getStepId() {
    if (challenge.submission) {
      return isAwaitingReply ? 'sending' : challenge.status;
    }
    if (phase === 'submitted') {
      return challenge.submissionFailureMessage ? 'refused' : 'sending';
    }
    return document.isEmpty() ? 'empty' : phase;
  }

  function renderStep(stepId) {
    switch (stepId) {
      case 'empty':
        return <EmptyStep onClose={onClose} />;
      case 'test':
        return (
          <TestStep
            challenge={challenge}
            goals={goals}
            onToggleGoal={onToggleGoal}
          />
        );
      case 'reflection':
        return (
          <ReflectionStep
            initialReflection={draft.reflection}
            onChange={storeReflection}
            onSubmit={submitDesign}
          />
        );
      case 'sending':
        return <SendingStep />;
      case 'refused':
        return (
          <RefusalStep
            message={challenge.submissionFailureMessage}
            onRetry={() => setPhase('reflection')}
            onClose={onClose}
          />
        );
      default:
        return <ResultStep challenge={challenge} />;
    }
  }

  function renderFooter(stepId) {
    if (stepId === 'test') {
      return (
        <TestActions
          goals={goals}
          onContinue={() => setPhase('reflection')}
          onClose={onClose}
        />
      );
    }
    const isResult = stepId === 'done' || stepId === 'starred';
    return (
      isResult && (
        <Button
          icon="lightbulb-on"
          label={text.result.finish}
          onPress={finishChallenge}
        />
      )
    );
  }

  const stepId = getStepId();
  useAnnouncement(isVisible ? TITLES[stepId] : null);

  return (
    <ModelSheet
      isVisible={isVisible}
      title={TITLES[stepId]}
      onClose={onClose}
      onHidden={handleHidden}
      footer={renderFooter(stepId)}
      onHeightChange={onHeightChange}
    >
      {renderStep(stepId)}
    </ModelSheet>
  );
}
