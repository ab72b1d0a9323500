import { useContext, useEffect } from 'react';

import { SessionContext } from '../state/SessionContext';

/** Refetches a shared design's detail and comments when they change. Null subscribes to nothing. */
export function useDesignSubscription(designId) {
  const { realtime } = useContext(SessionContext);
  useEffect(
    () => (designId ? realtime.subscribeToDesign(designId) : undefined),
    [realtime, designId],
  );
}
