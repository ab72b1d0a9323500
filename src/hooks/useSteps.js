import { useEffect, useState } from 'react';
import { runSteps } from '../services/runSteps';

const PENDING_STATE = { result: null, error: null, progress: 0 };

/**
 * Runs the generator that `createSteps` returns, again whenever that function changes, and
 * cancels it on unmount. Nothing runs while `createSteps` is null.
 */
export function useSteps(createSteps) {
  const [state, setState] = useState({ ...PENDING_STATE, createSteps });

  useEffect(() => {
    if (!createSteps) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    function updateState(changes) {
      if (!signal.aborted) {
        setState({ ...PENDING_STATE, ...changes, createSteps });
      }
    }
    runSteps(createSteps(), {
      signal,
      onProgress: progress => updateState({ progress }),
    }).then(
      result => updateState({ result, progress: 1 }),
      error => updateState({ error }),
    );
    return () => controller.abort();
  }, [createSteps]);

  return state.createSteps === createSteps ? state : PENDING_STATE;
}
