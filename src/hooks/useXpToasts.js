import { showToast } from '../components/toast';
import { strings } from '../translations';
import { useXpAwardListener } from './useXpAwardListener';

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
