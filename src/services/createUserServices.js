import { createApiClient } from '../api/client';
import { createUserStorage } from '../storage/userStorage';
import { strings } from '../translations';
import { createDesignChanges } from './designs/designChanges';
import { DesignError } from './designs/DesignError';
import { createDesignLibrary } from './designs/designLibrary';
import { createDesignMedia } from './designs/designMedia';
import {
  createDeleteHandler,
  createSaveHandler,
  DELETE_DESIGN,
  SAVE_DESIGN,
} from './designs/designMutations';
import { createDesignRepository } from './designs/designRepository';
import { createDesignSummaries } from './designs/designSummaries';
import { createPendingXpEstimator } from './designs/pendingXp';
import { createSyncQueue } from './sync/syncQueue';
import { createSyncScheduler } from './sync/syncScheduler';
import { waitAtMost } from './sync/waitAtMost';

const SIGN_OUT_UPLOAD_WAIT_MS = 5000;

/**
 * Wires up one user's storage, queue and API client. It needs neither React nor a device.
 * Local reads and writes work at any time; the network is used only between `connect` and
 * `disconnect`, so an editor that is closed by a 401 can still save.
 *
 * @param {object} options
 * @param {object} options.platform
 * @param {string} options.userId
 * @param {() => number} [options.getNowMs]
 * @param {(token: string) => void} [options.onUnauthorized]
 * @param {(progress: { xpAwarded: number, user: object }) => void} [options.onProgress]
 */
export function createUserServices(options) {
  const {
    platform,
    userId,
    getNowMs = () => Date.now(),
    onUnauthorized,
    onProgress,
  } = options;
  const listeners = new Set();
  let token = null;
  let unsubscribeFromNetwork = null;
  let loadPromise = null;
  let state = {
    isLoaded: false,
    hasPulled: false,
    error: null,
    isOffline: false,
  };

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  function updateState(changes) {
    if (Object.keys(changes).some(name => changes[name] !== state[name])) {
      state = { ...state, ...changes };
      notifyListeners();
    }
  }

  const client = createApiClient({
    platform,
    getToken: () => token,
    onUnauthorized,
    onReachabilityChange: isReachable =>
      updateState({ isOffline: !isReachable }),
  });
  const userStorage = createUserStorage(platform, userId);
  const { fileSystem } = platform;
  const repository = createDesignRepository({
    fileSystem,
    userStorage,
    getNowMs,
  });
  const queue = createSyncQueue(userStorage);
  const media = createDesignMedia({ client, repository });
  const changes = createDesignChanges({ client, repository, queue });
  const summaries = createDesignSummaries({
    repository,
    queue,
    onChange: notifyListeners,
  });
  const xpEstimator = createPendingXpEstimator({ userStorage, getNowMs });

  async function readStoredData() {
    await repository.loadDesigns();
    await queue.loadMutations();
    await xpEstimator.loadAwards();
    const hasPulled = (await repository.readCursor()) !== null;
    await summaries.loadSummaries();
    updateState({ isLoaded: true, hasPulled, error: null });
  }

  /** Loads once. After a failure, the next call tries again. */
  function loadData() {
    loadPromise =
      loadPromise ??
      readStoredData().catch(cause => {
        loadPromise = null;
        const error = new DesignError({
          code: 'storage_failed',
          message: `cannot load the designs of userId=${userId}: ${cause.message}`,
          userMessage: strings.sync.libraryUnreadable,
          cause,
        });
        updateState({ error });
        throw error;
      });
    return loadPromise;
  }

  const scheduler = createSyncScheduler({
    loadData,
    repository,
    queue,
    changes,
    media,
    onPullSettled: error =>
      updateState({ error, hasPulled: state.hasPulled || !error }),
  });

  async function handleSaveReply({
    outcome,
    design,
    conflictCopy,
    xpAwarded,
    user,
  }) {
    if (outcome !== 'saved') {
      scheduler.requestPull();
    }
    const isNewAward =
      xpAwarded > 0 &&
      (await xpEstimator.recordAward((design ?? conflictCopy).id));
    notifyListeners();
    onProgress?.({ xpAwarded: isNewAward ? xpAwarded : 0, user });
  }

  queue.registerHandler(
    SAVE_DESIGN,
    createSaveHandler({ client, repository, onSaveReply: handleSaveReply }),
  );
  queue.registerHandler(
    DELETE_DESIGN,
    createDeleteHandler({
      client,
      repository,
      onDesignRestored: scheduler.requestPull,
    }),
  );

  // The network status starts a retry and sets the banner. It never holds a request back.
  function handleReachabilityChange(isReachable) {
    updateState({ isOffline: !isReachable });
    if (isReachable) {
      scheduler.synchronize();
    }
  }

  function disconnect() {
    token = null;
    scheduler.disable();
    unsubscribeFromNetwork?.();
    unsubscribeFromNetwork = null;
  }

  function connect(newToken) {
    disconnect();
    token = newToken;
    scheduler.enable();
    unsubscribeFromNetwork = platform.network.subscribe(
      handleReachabilityChange,
    );
    scheduler.synchronize();
  }

  async function listUnsentTitles() {
    await waitAtMost(scheduler.requestPush(), SIGN_OUT_UPLOAD_WAIT_MS);
    return summaries
      .listSummaries()
      .filter(summary => summary.syncState !== 'synced')
      .map(summary => summary.title);
  }

  function getSyncStatus() {
    const { pendingCount, failedCount, pendingXpDesignCount } =
      summaries.getCounts();
    const pendingXp = xpEstimator.getPendingXp(pendingXpDesignCount);
    return { isOffline: state.isOffline, pendingCount, failedCount, pendingXp };
  }

  const requestSync = scheduler.requestPush;
  return {
    userId,
    client,
    queue,
    library: createDesignLibrary({
      repository,
      queue,
      media,
      summaries,
      loadData,
      requestSync,
      getNowMs,
    }),
    loadData,
    connect,
    disconnect,
    requestSync,
    synchronize: scheduler.synchronize,
    waitUntilIdle: scheduler.waitUntilIdle,
    listUnsentTitles,
    listDesigns: summaries.listSummaries,
    getDesign: summaries.getSummary,
    getLoadState: () => state,
    getSyncStatus,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
