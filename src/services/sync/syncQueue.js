import { v4 as createUuid } from 'uuid';

import { ApiError, isRefusal } from '../../api/ApiError';
import { createKeyedLock } from '../../storage/keyedLock';

/**
 * @typedef {object} Mutation
 * @property {string} id
 * @property {number} position Order in the queue.
 * @property {string} type Selects the handler.
 * @property {string} entityId Mutations of one entity are sent strictly in order.
 * @property {unknown} payload
 * @property {{ mutationId: string, content: unknown } | null} request Stored before the first
 *   send and repeated unchanged until the server answers.
 * @property {{ code: string, userMessage: string } | null} failure Set by a refusal.
 *
 * @typedef {object} MutationHandler
 * @property {boolean} [isCoalesced] An entity has at most one unsent mutation of this type.
 * @property {(mutation: Mutation) => Promise<unknown>} prepareRequest Uploads media and resolves
 *   with the request's content, or with null if there is nothing to send.
 * @property {(mutation: Mutation) => Promise<unknown>} sendRequest
 * @property {(mutation: Mutation, reply: unknown) => Promise<void>} applyReply Must be idempotent.
 * @property {(mutation: Mutation, error: ApiError) => Promise<boolean>} [recoverFromRefusal]
 *   Resolves with true if a newly prepared request may succeed.
 * @property {(mutation: Mutation, failure: object, error: Error) => Promise<void>} [handleFailure]
 *   Runs before a refusal is stored.
 * @property {boolean} [isDiscardedOnFailure] A refused mutation leaves the queue, and so holds
 *   nothing back. `handleFailure` must store what the user needs to see.
 */

const SHARD_COUNT = 16;
// After this many timeouts or server errors, a mutation stops holding back other entities.
const MAX_BLOCKING_ATTEMPTS = 3;

/** Thrown by a handler for a mutation that cannot be sent until the user acts. */
export class MutationError extends Error {
  constructor(code, userMessage) {
    super(`mutation cannot be sent, code=${code}`);
    this.name = 'MutationError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

function isValidMutation({ position, type, entityId, request }) {
  return (
    Number.isInteger(position) &&
    typeof type === 'string' &&
    typeof entityId === 'string' &&
    (request === null ||
      (typeof request?.mutationId === 'string' && Boolean(request.content)))
  );
}

function affectsEveryRequest(error) {
  return (
    error instanceof ApiError &&
    (error.code === 'signed_out' ||
      [401, 429].includes(error.status) ||
      (error.isNetworkFailure && error.code !== 'timeout'))
  );
}

const comparePositions = (first, second) => first.position - second.position;

/** The persistent, ordered queue of one user's writes. It has no timers and knows no entity. */
export function createSyncQueue(userStorage) {
  const store = userStorage.createRecordStore('syncQueue', {
    shardCount: SHARD_COUNT,
    isValidRecord: isValidMutation,
  });
  /** @type {Map<string, MutationHandler>} */
  const handlersByType = new Map();
  const mutationsByEntityId = new Map();
  const attemptCountsById = new Map();
  const listeners = new Set();
  const runExclusive = createKeyedLock();
  let lastPosition = 0;
  let activeId = null;

  const listMutations = entityId => mutationsByEntityId.get(entityId) ?? [];
  const isUnsent = mutation =>
    mutation.request === null && mutation.id !== activeId;

  function indexMutation(entityId, id) {
    const others = listMutations(entityId).filter(
      mutation => mutation.id !== id,
    );
    const mutations = others
      .concat(store.getRecord(id) ?? [])
      .sort(comparePositions);
    if (mutations.length > 0) {
      mutationsByEntityId.set(entityId, mutations);
    } else {
      mutationsByEntityId.delete(entityId);
    }
  }

  store.subscribe((id, previousMutation) => {
    const { entityId } = store.getRecord(id) ?? previousMutation;
    indexMutation(entityId, id);
    listeners.forEach(listener => listener(entityId));
  });

  async function loadMutations() {
    await store.loadRecords();
    for (const { entityId, id, position } of store.listRecords()) {
      indexMutation(entityId, id);
      lastPosition = Math.max(lastPosition, position);
    }
  }

  function enqueueMutation({ type, entityId, payload = null }) {
    lastPosition += 1;
    const position = lastPosition;
    return runExclusive(entityId, async () => {
      const unsent =
        handlersByType.get(type).isCoalesced &&
        listMutations(entityId).find(
          mutation => mutation.type === type && isUnsent(mutation),
        );
      if (!unsent) {
        const id = createUuid();
        await store.putRecord({
          id,
          position,
          type,
          entityId,
          payload,
          request: null,
        });
      } else if (unsent.failure) {
        await store.putRecord({ ...unsent, failure: null });
      }
    });
  }

  /** Removes the entity's mutations that cannot have reached the server. */
  function discardUnsentMutations(entityId) {
    return runExclusive(entityId, async () => {
      for (const { id } of listMutations(entityId).filter(isUnsent)) {
        await store.removeRecord(id);
      }
    });
  }

  function clearFailures(entityId) {
    return runExclusive(entityId, async () => {
      for (const mutation of listMutations(entityId).filter(
        ({ failure }) => failure,
      )) {
        await store.putRecord({ ...mutation, failure: null });
      }
    });
  }

  async function sendMutation(id, canRecover) {
    let mutation = store.getRecord(id);
    const handler = handlersByType.get(mutation.type);
    try {
      const content =
        mutation.request?.content ?? (await handler.prepareRequest(mutation));
      if (content) {
        if (!mutation.request) {
          const request = { mutationId: createUuid(), content };
          mutation = await store.putRecord({ ...mutation, request });
        }
        await handler.applyReply(mutation, await handler.sendRequest(mutation));
      }
      await store.removeRecord(id);
    } catch (error) {
      if (!isRefusal(error) && !(error instanceof MutationError)) {
        throw error;
      }
      // A refused request changed nothing on the server, so it need not be repeated.
      const isRecovered =
        canRecover && (await handler.recoverFromRefusal?.(mutation, error));
      if (isRecovered) {
        await store.putRecord({ ...mutation, request: null, failure: null });
        await sendMutation(id, false);
        return;
      }
      const failure = { code: error.code, userMessage: error.userMessage };
      await handler.handleFailure?.(mutation, failure, error);
      await (handler.isDiscardedOnFailure
        ? store.removeRecord(id)
        : store.putRecord({ ...mutation, request: null, failure }));
    }
  }

  /** Drops a mutation that was added behind an active one which then stayed unsent. */
  function coalesceMutations(entityId, type) {
    return runExclusive(entityId, async () => {
      const unsent = listMutations(entityId).filter(
        each => each.type === type && isUnsent(each),
      );
      for (const { id } of handlersByType.get(type).isCoalesced
        ? unsent.slice(1)
        : []) {
        await store.removeRecord(id);
      }
    });
  }

  async function sendIfFirst({ id, entityId, type }) {
    const isClaimed = await runExclusive(entityId, () => {
      const [first] = listMutations(entityId);
      // A type without a handler was queued by a newer version of the app, and waits for it.
      activeId =
        first?.id === id && !first.failure && handlersByType.has(type)
          ? id
          : null;
      return activeId !== null;
    });
    if (isClaimed) {
      try {
        await sendMutation(id, true);
        attemptCountsById.delete(id);
      } finally {
        activeId = null;
        await coalesceMutations(entityId, type);
      }
    }
  }

  /** Sends the queued mutations in order. Rejects if one must be retried later. Not reentrant. */
  async function sendMutations() {
    let skippedError = null;
    for (const mutation of store.listRecords().sort(comparePositions)) {
      try {
        await sendIfFirst(mutation);
      } catch (error) {
        if (affectsEveryRequest(error)) {
          throw error;
        }
        attemptCountsById.set(
          mutation.id,
          (attemptCountsById.get(mutation.id) ?? 0) + 1,
        );
        if (attemptCountsById.get(mutation.id) < MAX_BLOCKING_ATTEMPTS) {
          throw error;
        }
        skippedError = error;
      }
    }
    if (skippedError) {
      throw skippedError;
    }
  }

  return {
    registerHandler: (type, handler) => handlersByType.set(type, handler),
    loadMutations,
    listMutations,
    enqueueMutation,
    discardUnsentMutations,
    clearFailures,
    sendMutations,
    /** `listener(entityId)` runs after each change to that entity's mutations. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
