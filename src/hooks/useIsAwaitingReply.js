import { useEffect, useState } from 'react';
import { useSyncStatus } from './useSyncStatus';

/** After this long without a reply, the result is shown as queued. */
export const REPLY_TIMEOUT_MS = 5000;

/** Whether to keep waiting for the server before a queued write's result is shown. */
export function useIsAwaitingReply(isPending) {
  const { isOffline } = useSyncStatus();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isPending) {
      setHasTimedOut(false);
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setHasTimedOut(true),
      isOffline ? 0 : REPLY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOffline, isPending]);

  return isPending && !isOffline && !hasTimedOut;
}
