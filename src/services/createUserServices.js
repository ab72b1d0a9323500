import { createApiClient } from '../api/client';
import { createQueryCacheFiles } from '../storage/queryCacheFiles';
import { createRevocableStorage } from '../storage/revocableStorage';
import { createUserStorage } from '../storage/userStorage';
import { strings } from '../translations';
import { createChallengeActions } from './challenges/challengeActions';
import {
  createSubmissionHandler,
  enqueuePendingSubmissions,
  SUBMIT_CHALLENGE,
} from './challenges/submissionMutations';
import { createSubmissionStore } from './challenges/submissionStore';
import { createEntryAction } from './competitions/createEntryAction';
import { createImageCache } from './createImageCache';
import { createUnsentWorkReport } from './createUnsentWorkReport';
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
import { createHeroChoice } from './hero/createHeroChoice';
import { createMazeRuns } from './mazeRuns/createMazeRuns';
import { createOwnMazes } from './mazes/createOwnMazes';
import { createRemixAction } from './sharing/createRemixAction';
import { createSharing } from './sharing/createSharing';
import { createShareStore } from './sharing/shareStore';
import { createSyncQueue } from './sync/syncQueue';
import { createSyncScheduler } from './sync/syncScheduler';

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
 * @param {(progress: { reason: 'first_save' | 'challenge' | 'competition' | 'maze', xpAwarded: number, user: object | null }) => void} [options.onProgress]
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
  const storage = createRevocableStorage(platform);
  const userStorage = createUserStorage(storage, userId);
  const { fileSystem } = storage;
  const submissions = createSubmissionStore(userStorage, notifyListeners);
  const shares = createShareStore(userStorage);
  const repository = createDesignRepository({
    listPinnedVersions: id =>
      [submissions.getPinnedVersion(id), shares.getPinnedVersion(id)].filter(
        Boolean,
      ),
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
    shares,
    onChange: notifyListeners,
  });
  const xpEstimator = createPendingXpEstimator({ userStorage, getNowMs });

  async function readStoredData() {
    await submissions.loadSubmissions();
    await shares.loadShares();
    await heroChoice.loadChoice();
    await repository.loadDesigns();
    await queue.loadMutations();
    await mazes.loadMazes();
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
    async enqueuePendingActions() {
      await enqueuePendingSubmissions({ submissions, repository, queue });
      await sharing.enqueuePending();
      await heroChoice.enqueuePending();
      await mazes.enqueuePending();
    },
    pullMazes: () => mazes.pullMazes(),
    onPullSettled: error =>
      updateState({ error, hasPulled: state.hasPulled || !error }),
  });

  const { requestPush: requestSync, requestPull } = scheduler;
  const sharing = createSharing({
    client,
    shares,
    repository,
    queue,
    loadData,
    requestSync,
    requestPull,
  });

  const heroChoice = createHeroChoice({
    client,
    userStorage,
    repository,
    queue,
    loadData,
    requestSync,
    onChange: notifyListeners,
  });

  const mazes = createOwnMazes({
    client,
    userStorage,
    queue,
    loadData,
    requestSync,
    requestPull: scheduler.requestMazePull,
    getNowMs,
    onProgress,
    onChange: notifyListeners,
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
    onProgress?.({
      reason: 'first_save',
      xpAwarded: isNewAward ? xpAwarded : 0,
      user,
    });
  }

  queue.registerHandler(
    SAVE_DESIGN,
    createSaveHandler({
      client,
      repository,
      onSaveReply: handleSaveReply,
      async onSaveFailure(id, failure) {
        await submissions.failSubmissionOfDesign(id, failure);
        await sharing.failPublish(id, failure);
      },
    }),
  );
  queue.registerHandler(
    SUBMIT_CHALLENGE,
    createSubmissionHandler({
      client,
      submissions,
      repository,
      requestSync: scheduler.requestPush,
      onProgress,
    }),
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

  const { listUnsentTitles, getPendingCounts } = createUnsentWorkReport({
    summaries,
    mazes,
    submissions,
    xpEstimator,
    requestSync,
  });
  const library = createDesignLibrary({
    repository,
    queue,
    media,
    summaries,
    shares,
    loadData,
    requestSync,
    getNowMs,
  });
  return {
    userId,
    client,
    queue,
    library,
    mazes,
    mazeRuns: createMazeRuns({
      client,
      queue,
      loadData,
      requestSync,
      onChange: notifyListeners,
    }),
    heroChoice,
    shareActions: sharing.actions,
    subscribeToSharing: sharing.subscribe,
    createRemix: createRemixAction({ client, library, changes, loadData }),
    enterCompetition: createEntryAction({
      client,
      summaries,
      scheduler,
      onProgress,
    }),
    challengeActions: createChallengeActions({
      submissions,
      repository,
      queue,
      loadData,
      requestSync,
      getNowMs,
    }),
    images: createImageCache({
      fileSystem,
      client,
      getNowMs,
      directory: `${userStorage.cacheDirectory}/images`,
    }),
    queryCacheFiles: createQueryCacheFiles(fileSystem, userStorage.directory),
    getSubmissionRecords: submissions.getRecordsById,
    loadData,
    connect,
    disconnect,
    requestSync,
    requestPull,
    requestMazePull: scheduler.requestMazePull,
    synchronize: scheduler.synchronize,
    waitUntilIdle: scheduler.waitUntilIdle,
    revokeWrites: storage.revokeWrites,
    listUnsentTitles,
    listDesigns: summaries.listSummaries,
    getDesign: summaries.getSummary,
    getLoadState: () => state,
    getSyncStatus: () => ({
      isOffline: state.isOffline,
      ...getPendingCounts(),
    }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
