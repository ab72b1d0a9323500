import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useCelebrationHold } from './useCelebrationHold';

export const BACKGROUND_TIMEOUT_MS = 30 * 60 * 1000;

/**
 * Whether a class account must confirm who holds the device: if it was signed in when the caller
 * mounted, and after BACKGROUND_TIMEOUT_MS in the background.
 */
export function useIdentityCheck(user) {
  const classUserId = user?.accountType === 'class' ? user.id : null;
  const [pendingUserId, setPendingUserId] = useState(classUserId);
  if (pendingUserId !== null && pendingUserId !== classUserId) {
    setPendingUserId(null);
  }

  useEffect(() => {
    let backgroundedAtMs = null;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        backgroundedAtMs ??= Date.now();
      } else if (appState === 'active' && backgroundedAtMs !== null) {
        const elapsedMs = Date.now() - backgroundedAtMs;
        backgroundedAtMs = null;
        // A negative duration means that the clock was changed, so the real one is unknown.
        if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) {
          setPendingUserId(classUserId);
        }
      }
    });
    return () => subscription.remove();
  }, [classUserId]);

  const isPending = pendingUserId !== null && pendingUserId === classUserId;
  useCelebrationHold(isPending);
  return { isPending, confirmIdentity: () => setPendingUserId(null) };
}
