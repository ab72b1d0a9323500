import { useContext, useEffect, useRef } from 'react';

import { SessionContext } from '../state/SessionContext';

/**
 * Calls `listener({ reason, xpAwarded, previousLevel, user })` when the server has awarded XP.
 * `reason` is 'first_save', 'challenge' or 'maze'.
 */
export function useXpAwardListener(listener) {
  const session = useContext(SessionContext);
  const latestListener = useRef(listener);

  useEffect(() => {
    latestListener.current = listener;
  });

  useEffect(
    () => session.subscribeToXpAwards(award => latestListener.current(award)),
    [session],
  );
}
