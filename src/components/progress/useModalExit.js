import { useRef } from 'react';

/**
 * Runs an action once a modal has gone, because iOS cannot change screens
 * under a presented modal. Pass `onHidden` to the modal.
 */
export function useModalExit(closeModal) {
  const pendingAction = useRef(null);

  function closeThenRun(action) {
    pendingAction.current = action;
    closeModal();
  }

  function onHidden() {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }

  return { closeThenRun, onHidden };
}
