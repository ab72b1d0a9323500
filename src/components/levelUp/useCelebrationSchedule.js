import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { celebrationHolds } from '../../hooks/useCelebrationHold';
import { useLevelCelebration } from '../../hooks/useLevelCelebration';

/** Longer than the gap between two strokes and than a sheet's exit, and enough to read the toast. */
export const CELEBRATION_DELAY_MS = 1200;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppHidden() {
  return ['background', 'inactive'].includes(AppState.currentState);
}

/**
 * Decides when the celebration opens: once the app has been in the foreground,
 * with no hold, for `CELEBRATION_DELAY_MS`. `levelUp` is `{ fromLevel, toLevel }`
 * from then until `finishCelebration`, and otherwise null.
 */
export function useCelebrationSchedule() {
  const celebration = useLevelCelebration();
  const isHeld = celebrationHolds.useIsHeld();
  const isHidden = useSyncExternalStore(subscribeToAppState, isAppHidden);
  const [levelUp, setLevelUp] = useState(null);
  const isPending = celebration !== null;
  const canOpen = isPending && !isHeld && !isHidden && levelUp === null;

  const openCelebration = useEffectEvent(() => {
    const { fromLevel, toLevel, markCelebrated } = celebration;
    Toast.hide();
    Keyboard.dismiss();
    setLevelUp({ fromLevel, toLevel });
    markCelebrated();
  });

  useEffect(() => {
    if (!canOpen) {
      return undefined;
    }
    const timeoutId = setTimeout(openCelebration, CELEBRATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canOpen]);

  return { levelUp, isPending, finishCelebration: () => setLevelUp(null) };
}
