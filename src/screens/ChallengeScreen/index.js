import { isChallengeCompleted } from '../../components/challenges/challengeState';
import { useChallengeResult } from '../../hooks/useChallenge';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { BriefPage } from '../../components/challengeBrief/BriefPage';
import { ChallengeSkeleton } from './components/ChallengeSkeleton';
import { IdeasPage } from '../../components/challengeBrief/IdeasPage';
import { LoadFailure } from './components/LoadFailure';
import { ResultPage } from './components/ResultPage';
import { useIdeasPage } from '../../components/challengeBrief/useIdeasPage';

/**
 * Empathise is one page, and Define and Ideate share a second, so that building starts on the
 * third tap, counting the one that opened this screen.
 */
export function ChallengeScreen({ route }) {
  const { challenge, error, refresh } = useChallengeResult(
    route.params.challengeId,
  );
  const { startChallenge } = useEditorNavigation();
  const ideasPage = useIdeasPage(challenge?.status === 'not_started');

  if (!challenge) {
    return error ? (
      <LoadFailure error={error} onRetry={refresh} />
    ) : (
      <ChallengeSkeleton />
    );
  }
  if (isChallengeCompleted(challenge)) {
    return (
      <ResultPage
        challenge={challenge}
        onOpenDesign={() => startChallenge(challenge)}
      />
    );
  }
  if (ideasPage.isOpen) {
    return (
      <IdeasPage
        challenge={challenge}
        onSelectIdea={ideaId => startChallenge(challenge, { ideaId })}
      />
    );
  }
  return (
    <BriefPage
      challenge={challenge}
      onNext={ideasPage.open}
      onContinue={() => startChallenge(challenge)}
    />
  );
}
