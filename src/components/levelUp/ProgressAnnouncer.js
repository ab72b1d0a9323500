import { useHeroRefusalToast } from '../../hooks/useHeroRefusalToast';
import { challengeResultHolds, useXpToasts } from '../../hooks/useXpToasts';
import { useBadgeToasts } from './useBadgeToasts';
import { useCelebrationSchedule } from './useCelebrationSchedule';
import { useToastQueue } from './useToastQueue';

/**
 * Announces XP, new badges and level-ups, one at a time. Mount it inside the
 * navigation container, keyed by the signed-in user's id.
 */
export function ProgressAnnouncer() {
  const { levelUp, isPending, finishCelebration } = useCelebrationSchedule();
  const isResultShown = challengeResultHolds.useIsHeld();
  const isCelebrating = levelUp !== null;
  const enqueueToast = useToastQueue({
    isPaused: isResultShown || isPending || isCelebrating,
  });
  useXpToasts({ enqueueToast, isCelebrating });
  useBadgeToasts(enqueueToast);
  useHeroRefusalToast();

  if (!isCelebrating) {
    return null;
  }
  // Keeps Lottie and the animation out of start-up.
  const { LevelUpCelebration } = require('./LevelUpCelebration');
  return <LevelUpCelebration {...levelUp} onFinish={finishCelebration} />;
}
