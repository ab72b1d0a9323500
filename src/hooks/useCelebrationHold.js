import { createHoldRegistry } from './createHoldRegistry';

export const celebrationHolds = createHoldRegistry();

/**
 * Defers the level-up celebration until the returned function is called. It
 * does not render the caller, so a touch handler can use it.
 */
export function acquireCelebrationHold() {
  return celebrationHolds.acquireHold();
}

/** Defers the level-up celebration while `isHeld` is true and the caller is mounted. */
export function useCelebrationHold(isHeld) {
  celebrationHolds.useHold(isHeld);
}
