import { useEffect, useReducer } from 'react';

export const MINUTE_MS = 60000;

/** Keeps text that depends on the current time up to date. */
export function useRenderEachMinute() {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
}
