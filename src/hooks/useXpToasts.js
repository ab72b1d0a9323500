import { showToast } from '../components/toast';
import { strings } from '../translations';
import { createHoldRegistry } from './createHoldRegistry';
import { useCelebrationHold } from './useCelebrationHold';
import { useXpAwardListener } from './useXpAwardListener';

export const challengeResultHolds = createHoldRegistry();

/** Defers the celebration and progress toasts while a hand-in result is shown. */
export function useChallengeResultHold(isShown) {
  useCelebrationHold(isShown);
  challengeResultHolds.useHold(isShown);
}

function showXpToast({ xpAwarded, previousLevel, user }) {
  const message =
    user.level > previousLevel
      ? strings.common.levelReached(xpAwarded, user.level)
      : strings.common.xpAwarded(xpAwarded);
  showToast({ type: 'xp', message });
}

/** Announces each XP award that the server confirms. */
export function useXpToasts() {
  useXpAwardListener(showXpToast);
}
