import { getXpAtLevel } from '../../../config/levelRewards';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { strings } from '../../../translations';
import { useReturnToChallenges } from './useReturnToChallenges';

/** Returns a function from `minLevel` to the hint with the XP still needed and a way to earn it. */
export function useUnlockHint() {
  const xp = useCurrentUser()?.xp ?? 0;
  const returnToChallenges = useReturnToChallenges();
  return minLevel => ({
    icon: 'lock',
    message: strings.editor.unlocksAtLevel(minLevel),
    detail: strings.editor.xpRemaining(getXpAtLevel(minLevel) - xp),
    action: { label: strings.editor.earnXp, onPress: returnToChallenges },
  });
}
