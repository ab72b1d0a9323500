import { useSyncExternalStore } from 'react';

/** Observes one field of a `RunController`'s state. */
export function useRunState(controller, name) {
  return useSyncExternalStore(
    controller.subscribe,
    () => controller.getState()[name],
  );
}
