import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../toast';

/** Long enough to read one toast before the next replaces it. */
export const TOAST_INTERVAL_MS = 3000;

/** Returns `enqueueToast(toast)`. Toasts appear in order, and wait while `isPaused`. */
export function useToastQueue({ isPaused }) {
  const [toasts, setToasts] = useState([]);
  const [isShowing, setIsShowing] = useState(false);

  useEffect(() => {
    if (!isPaused && !isShowing && toasts.length > 0) {
      showToast(toasts[0]);
      setToasts(queued => queued.slice(1));
      setIsShowing(true);
    }
  }, [isPaused, isShowing, toasts]);

  useEffect(() => {
    if (!isShowing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsShowing(false), TOAST_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isShowing]);

  return useCallback(toast => setToasts(queued => [...queued, toast]), []);
}
