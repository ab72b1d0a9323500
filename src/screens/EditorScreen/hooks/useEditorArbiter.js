import { useEffect, useMemo } from 'react';
import { acquireCelebrationHold } from '../../../hooks/useCelebrationHold';
import { ObservableArbiter } from '../ObservableArbiter';

/** Routes touches to `activeTool` or `camera`, and defers the level-up while a finger is down. */
export function useEditorArbiter(camera, activeTool) {
  const arbiter = useMemo(() => new ObservableArbiter(camera), [camera]);

  useEffect(() => arbiter.setTool(activeTool), [arbiter, activeTool]);

  useEffect(() => {
    let releaseHold = null;
    const unsubscribe = arbiter.subscribe(() => {
      releaseHold?.();
      releaseHold = arbiter.isTouching ? acquireCelebrationHold() : null;
    });
    return () => {
      unsubscribe();
      releaseHold?.();
    };
  }, [arbiter]);

  return arbiter;
}
