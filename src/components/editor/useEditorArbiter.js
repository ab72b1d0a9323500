import { useEffect, useMemo } from 'react';
import { acquireCelebrationHold } from '../../hooks/useCelebrationHold';
import { useLevelCelebration } from '../../hooks/useLevelCelebration';
import { ObservableArbiter } from './ObservableArbiter';

/** Routes touches to `activeTool` or `camera`, and defers the level-up while a finger is down. */
export function useEditorArbiter(camera, activeTool) {
  const arbiter = useMemo(() => new ObservableArbiter(camera), [camera]);
  const isCelebrationPending = useLevelCelebration() !== null;

  useEffect(() => arbiter.setTool(activeTool), [arbiter, activeTool]);

  // A hold renders the celebration's host, so touches take one only while a level-up is waiting.
  useEffect(() => {
    if (!isCelebrationPending) {
      return undefined;
    }
    let releaseHold = null;
    function updateHold() {
      releaseHold?.();
      releaseHold = arbiter.isTouching ? acquireCelebrationHold() : null;
    }
    const unsubscribe = arbiter.subscribe(updateHold);
    updateHold();
    return () => {
      unsubscribe();
      releaseHold?.();
    };
  }, [arbiter, isCelebrationPending]);

  return arbiter;
}
