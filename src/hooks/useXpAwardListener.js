import { useContext, useEffect, useRef } from 'react';

import { SessionContext } from '../state/SessionContext';

/** Calls `listener({ xpAwarded, previousLevel, user })` when an upload has earned XP. */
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
