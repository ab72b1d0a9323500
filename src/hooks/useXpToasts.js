import { showToast } from '../components/toast';
import { strings } from '../translations';
import { createHoldRegistry } from './createHoldRegistry';
import { useCelebrationHold } from './useCelebrationHold';
import { useXpAwardListener } from './useXpAwardListener';

const text = strings.progress.toasts;

export const challengeResultHolds = createHoldRegistry();

/** Defers the celebration and progress toasts while a hand-in result is shown. */
export function useChallengeResultHold(isShown) {
  useCelebrationHold(isShown);
  challengeResultHolds.useHold(isShown);
}

/** Announces each XP award that the server confirms, unless a result or celebration does. */
export function useXpToasts({ enqueueToast, isCelebrating }) {
  useXpAwardListener(({ reason, xpAwarded, previousLevel, user }) => {
    const isResultShown = challengeResultHolds.isHeld();
    if (reason === 'challenge' && isResultShown) {
      return;
    }
    if (user.level > previousLevel && !isResultShown && !isCelebrating) {
      // The queue is paused until the celebration that this toast introduces.
      const message = text.levelReached(xpAwarded, user.level);
      showToast({ type: 'xp', message });
    } else {
      enqueueToast({ type: 'xp', message: text.xpAwarded[reason](xpAwarded) });
    }
  });
}
