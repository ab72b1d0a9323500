import { useLayoutEffect, useSyncExternalStore } from 'react';

/** A flag that is set while at least one caller holds it, with hooks to hold and observe it. */
export function createHoldRegistry() {
  const holds = new Set();
  const listeners = new Set();

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function isHeld() {
    return holds.size > 0;
  }

  function acquireHold() {
    const hold = {};
    holds.add(hold);
    notifyListeners();

    return function releaseHold() {
      holds.delete(hold);
      notifyListeners();
    };
  }

  function useHold(shouldHold) {
    useLayoutEffect(
      () => (shouldHold ? acquireHold() : undefined),
      [shouldHold],
    );
  }

  function useIsHeld() {
    return useSyncExternalStore(subscribe, isHeld);
  }

  return { acquireHold, isHeld, useHold, useIsHeld };
}
