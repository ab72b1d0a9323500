import { createShareActions } from './shareActions';
import {
  createShareHandler,
  enqueuePendingShares,
  failShareIntent,
  SHARE_DESIGN,
} from './shareMutations';

/** Registers the share mutation with `queue`, and returns the actions and the sync's hooks. */
export function createSharing(dependencies) {
  const { shares, queue, requestSync, requestPull } = dependencies;
  const listeners = new Set();

  function handleSettled() {
    // Edits that waited for the pin can now upload, and the feed has the current status.
    requestSync();
    requestPull();
    listeners.forEach(listener => listener());
  }

  queue.registerHandler(
    SHARE_DESIGN,
    createShareHandler({ ...dependencies, onSettled: handleSettled }),
  );

  return {
    actions: createShareActions(dependencies),
    enqueuePending: () => enqueuePendingShares(dependencies),

    /** Fails the publish that waits for a save which the server has refused. */
    async failPublish(id, failure) {
      const intent = shares.getRecord(id)?.intent;
      if (intent?.action === 'publish') {
        await failShareIntent(dependencies, id, intent.id, failure);
      }
    },

    /** `listener()` runs after each publish, hide or unhide has been accepted or refused. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
