import { useSelector } from 'react-redux';

import { resolveHero } from '../components/hero/resolveHero';
import { selectCurrentUser } from '../state/currentUserSlice';

function selectHero(state, maker) {
  const user = selectCurrentUser(state);
  if (!user || maker.id !== user.id) {
    return resolveHero(maker.hero, maker.defaultHeroIndex);
  }
  const { hero } = state.ownHero.userId === user.id ? state.ownHero : user;
  return resolveHero(hero, user.defaultHeroIndex);
}

/**
 * Returns the character that represents `maker`. The signed-in user's comes from this device,
 * so cached cards and comments show a new hero at once.
 *
 * @param {{ id?: string | null, defaultHeroIndex: number, hero?: object | null }} maker
 */
export function useHero(maker) {
  return useSelector(state => selectHero(state, maker));
}

/** Returns the id of the signed-in user's hero design, or null while they have a default hero. */
export function useHeroDesignId() {
  return useSelector(state => {
    const user = selectCurrentUser(state);
    return state.ownHero.userId === user?.id
      ? state.ownHero.designId
      : user?.heroDesignId ?? null;
  });
}
