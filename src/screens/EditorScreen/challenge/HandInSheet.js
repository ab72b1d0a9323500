import { useCallback, useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useChallengeActions } from '../../../hooks/useChallengeActions';
import { useChallengeDraft } from '../../../hooks/useChallengeDraft';
import { useIsAwaitingReply } from '../../../hooks/useIsAwaitingReply';
import { useChallengeResultHold } from '../../../hooks/useXpToasts';
import { strings } from '../../../translations';
import { ModelSheet } from '../components/ModelSheet';
import { useReturnToChallenges } from '../hooks/useReturnToChallenges';
import { ReflectionStep } from './ReflectionStep';
import { RefusalStep, ResultStep, SendingStep } from './ResultStep';
import { EmptyStep, TestActions, TestStep } from './TestStep';

const text = strings.goals;

const TITLES = {
  empty: text.test.emptyTitle,
  test: text.test.title,
  reflection: text.reflection.title,
  sending: text.result.sending,
  refused: text.submissionStates.failed,
  done: text.result.doneTitle,
  starred: text.result.starTitle,
};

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
    if (!(await saver.saveOnRequest())) {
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
      if (challenge.isReflectionRejected) {
        return 'reflection';
      }
      return challenge.submissionFailureMessage ? 'refused' : 'sending';
    }
    return document.isEmpty() ? 'empty' : phase;
  }

  function renderStep(stepId) {
    switch (stepId) {
      case 'empty':
        return <EmptyStep module={design.module} onClose={onClose} />;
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
            rejectionMessage={
              challenge.isReflectionRejected
                ? challenge.submissionFailureMessage
                : null
            }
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
