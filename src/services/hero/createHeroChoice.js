import { putHero } from '../../api/hero';
import { createKeyedLock } from '../../storage/keyedLock';
import { strings } from '../../translations';
import {
  convertError,
  DesignError,
  requireListed,
} from '../designs/DesignError';
import { isListed } from '../designs/designRecord';

const SET_HERO = 'setHero';
const RECORD_ID = 'choice';

/**
 * The design that this device has chosen as the hero, until the server has answered. The record
 * is the source of truth; its queue entry follows that design's saves and can be rebuilt.
 */
export function createHeroChoice({
  client,
  userStorage,
  repository,
  queue,
  loadData,
  requestSync,
  onChange,
}) {
  const store = userStorage.createRecordStore('heroChoice', {
    shardCount: 1,
    isValidRecord: ({ designId }) => typeof designId === 'string',
  });
  const runExclusive = createKeyedLock();
  const replyListeners = new Set();
  const getPendingId = () => store.getRecord(RECORD_ID)?.designId ?? null;
  const notifyReply = reply =>
    Promise.all([...replyListeners].map(listener => listener(reply)));

  store.subscribe(onChange);

  /** Keeps a later choice of a design other than `designId`. */
  function discardChoice(designId = getPendingId()) {
    return runExclusive(RECORD_ID, async () => {
      if (designId !== null && designId === getPendingId()) {
        await store.removeRecord(RECORD_ID);
      }
    });
  }

  queue.registerHandler(SET_HERO, {
    isCoalesced: true,
    isDiscardedOnFailure: true,
    // A design that the server does not have yet is queued again by `enqueuePending`.
    prepareRequest: async ({ entityId }) =>
      repository.getRecord(entityId)?.revision > 0 ? {} : null,
    // The request is idempotent, so one that a later choice has replaced need not be repeated.
    sendRequest: async ({ entityId }) =>
      entityId === getPendingId() ? putHero(client, entityId) : null,
    async applyReply({ entityId }, user) {
      if (user) {
        await notifyReply({ user });
        await discardChoice(entityId);
      }
    },
    async handleFailure({ entityId }) {
      await discardChoice(entityId);
      await notifyReply({ user: null });
    },
  });

  async function enqueuePending() {
    const designId = getPendingId();
    if (designId === null) {
      return;
    }
    const record = repository.getRecord(designId);
    if (!record || !isListed(record)) {
      await discardChoice(designId);
    } else if (
      !queue.listMutations(designId).some(({ type }) => type === SET_HERO)
    ) {
      await queue.enqueueMutation({ type: SET_HERO, entityId: designId });
    }
  }

  /** Resolves once the choice is stored on the device. Rejects with a DesignError. */
  async function setHero(designId) {
    try {
      await loadData();
      const { status } = requireListed(
        designId,
        repository.getRecord(designId),
      );
      if (status === 'removed') {
        throw new DesignError({
          code: 'design_removed',
          message: `designId=${designId} has status "removed"`,
          userMessage: strings.character.hero.removed,
        });
      }
      await runExclusive(RECORD_ID, () =>
        store.putRecord({ id: RECORD_ID, designId }),
      );
    } catch (error) {
      throw convertError(error);
    }
    requestSync();
  }

  return {
    loadChoice: store.loadRecords,
    getPendingId,
    setHero,
    discardChoice,
    enqueuePending,
    /** `listener({ user })` is awaited before the choice is cleared. `user` is null for a refusal. */
    subscribeToReplies(listener) {
      replyListeners.add(listener);
      return () => replyListeners.delete(listener);
    },
  };
}
