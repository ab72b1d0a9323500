import { useLayoutEffect, useSyncExternalStore } from 'react';

const holds = new Set();
const listeners = new Set();

function notifyListeners() {
  listeners.forEach(listener => listener());
}

function subscribeToHolds(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Whether any hold exists at this moment, which may be ahead of the last render. */
export function isCelebrationHeld() {
  return holds.size > 0;
}

/**
 * Defers the level-up celebration until the returned function is called. It
 * does not render the caller, so a touch handler can use it.
 */
export function acquireCelebrationHold() {
  const hold = {};
  holds.add(hold);
  notifyListeners();

  return function releaseHold() {
    holds.delete(hold);
    notifyListeners();
  };
}

/** Defers the level-up celebration while `isHeld` is true and the caller is mounted. */
export function useCelebrationHold(isHeld) {
  useLayoutEffect(
    () => (isHeld ? acquireCelebrationHold() : undefined),
    [isHeld],
  );
}

export function useIsCelebrationHeld() {
  return useSyncExternalStore(subscribeToHolds, isCelebrationHeld);
}
