import { fetchMazeChanges } from '../../api/mazes';
import { compareNewestFirst } from '../sync/localEdits';
import { pullChangeFeed } from '../sync/pullChangeFeed';
import { createMazeLibrary } from './mazeLibrary';
import { enqueuePendingMazes, registerMazeHandlers } from './mazeMutations';
import { buildSummary } from './mazeRecord';
import { createMazeRepository } from './mazeRepository';

/** Registers the maze mutations with `queue`, and returns the library and the sync's hooks. */
export function createOwnMazes({ userStorage, onChange, ...options }) {
  const { client, queue, loadData, requestPull } = options;
  const repository = createMazeRepository(userStorage);
  const dependencies = { ...options, repository };
  const summariesById = new Map();
  let sortedSummaries = [];
  let pullState = { hasPulled: false, error: null };
  let shouldPullAll = false;

  registerMazeHandlers(dependencies);

  function storeSummary(id) {
    const record = repository.getRecord(id);
    if (record && !record.isDeleted) {
      summariesById.set(id, buildSummary(record, queue.listMutations(id)));
    } else {
      summariesById.delete(id);
    }
  }

  function refreshSummaries(ids) {
    ids.forEach(storeSummary);
    sortedSummaries = [...summariesById.values()].sort(compareNewestFirst);
    onChange();
  }

  repository.subscribe(id => refreshSummaries([id]));
  queue.subscribe(id => summariesById.has(id) && refreshSummaries([id]));

  function setPullState(hasPulled, error) {
    if (hasPulled !== pullState.hasPulled || error !== pullState.error) {
      pullState = { hasPulled, error };
      onChange();
    }
  }

  /** Call after the queue has loaded. */
  async function loadMazes() {
    await repository.loadRecords();
    setPullState((await repository.readCursor()) !== null, null);
    refreshSummaries(repository.listRecords().map(({ id }) => id));
  }

  async function pullMazes() {
    try {
      await loadData();
      const cursor = shouldPullAll ? null : await repository.readCursor();
      shouldPullAll = false;
      await pullChangeFeed({
        cursor,
        fetchPage: pageCursor => fetchMazeChanges(client, pageCursor),
        applyPage: page =>
          Promise.all([
            ...page.mazes.map(repository.receiveMaze),
            ...page.deletedIds.map(repository.receiveTombstone),
          ]),
        writeCursor: repository.writeCursor,
      });
      setPullState(true, null);
    } catch (error) {
      setPullState(pullState.hasPulled, error);
      throw error;
    }
  }

  return {
    library: createMazeLibrary(dependencies),
    loadMazes,
    pullMazes,
    enqueuePending: () => enqueuePendingMazes(dependencies),
    listSummaries: () => sortedSummaries,
    getSummary: id => summariesById.get(id),
    getPullState: () => pullState,

    /** Pulls every maze again, as the feed does not report new plays or ratings. Never rejects. */
    refreshTotals() {
      shouldPullAll = true;
      return requestPull();
    },
  };
}
