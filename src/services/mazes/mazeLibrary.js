import { v4 as createUuid } from 'uuid';

import { MAX_MAZE_COUNT } from '../../config/limits';
import { isSameLayout } from '../../maze/grid';
import { strings } from '../../translations';
import { convertError, DesignError } from '../designs/DesignError';
import {
  getEditStamp,
  hasUnsentEdits,
  normalizeTitle,
} from '../sync/localEdits';
import { SAVE_MAZE } from './mazeMutations';
import { createRecord, isPublishPending, isSavedAsCopy } from './mazeRecord';

const text = strings.mazeBuilder;

function requireListed(id, record) {
  if (!record || record.isDeleted) {
    throw new DesignError({
      code: 'maze_not_found',
      message: `no maze id=${id}`,
      userMessage: text.notFound.message,
    });
  }
  return record;
}

/**
 * The operations on the user's own mazes. The record is the source of truth, and a push queues
 * whatever it has unsent. They reject with `DesignError`.
 */
export function createMazeLibrary({
  repository,
  queue,
  loadData,
  requestSync,
  getNowMs,
}) {
  async function withMaze(id, task) {
    try {
      await loadData();
      await repository.withMaze(id, task);
    } catch (error) {
      throw convertError(error);
    }
  }

  async function updateMaze(id, getChanges) {
    await withMaze(id, record =>
      repository.commitRecord({
        ...requireListed(id, record),
        ...getChanges(record),
      }),
    );
    requestSync();
  }

  function assertCanCreateMaze() {
    const mazeCount = repository
      .listRecords()
      .filter(record => !record.isDeleted).length;
    if (mazeCount >= MAX_MAZE_COUNT) {
      throw new DesignError({
        code: 'maze_limit_reached',
        message: `mazeCount must be below ${MAX_MAZE_COUNT}, got ${mazeCount}`,
        userMessage: text.limitReached(MAX_MAZE_COUNT),
      });
    }
  }

  function getEditChanges(record, { title, layout = record.layout }) {
    const newTitle = normalizeTitle(title, record.title);
    const isLayoutUnchanged = isSameLayout(layout, record.layout);
    if (
      isLayoutUnchanged &&
      newTitle === record.title &&
      record.editCount + record.revision > 0
    ) {
      return {};
    }
    return {
      ...getEditStamp(record, record.serverMaze, getNowMs()),
      title: newTitle,
      layout,
      failure: null,
      ...(!isLayoutUnchanged && {
        testRun: null,
        intent: isPublishPending(record) ? null : record.intent,
      }),
    };
  }

  /** An open maze is queued only by `shouldUpload`, and a closed one by the next push. */
  async function saveMaze({ id, title, layout }, { shouldUpload = true } = {}) {
    await withMaze(id, async storedRecord => {
      if (!storedRecord) {
        assertCanCreateMaze();
      }
      const record = storedRecord
        ? requireListed(id, storedRecord)
        : createRecord({ id, title: text.defaultTitle(1), layout });
      const edited = {
        ...record,
        ...getEditChanges(record, { title, layout }),
      };
      await repository.commitRecord(edited);
      // Each upload of a maze that was published or deleted elsewhere makes a copy.
      const canUpload = !repository.isOpen(id) || !isSavedAsCopy(edited);
      if (shouldUpload && canUpload && hasUnsentEdits(edited)) {
        // The record marks the maze as unsent, so a later push repairs a failure here.
        await Promise.allSettled([
          queue.enqueueMutation({ type: SAVE_MAZE, entityId: id }),
        ]);
        requestSync();
      }
    });
  }

  /** Never rejects. It takes effect after the saves that were called before it. */
  async function closeMaze(id) {
    await Promise.allSettled([
      repository.withMaze(id, record => {
        repository.markClosed(id);
        return record && repository.commitRecord(record);
      }),
    ]);
    requestSync();
  }

  async function renameMaze(id, title) {
    requireListed(id, repository.getRecord(id));
    await saveMaze({ id, title });
  }

  /** Resolves with the id of a new draft that has the same layout. */
  async function duplicateMaze(sourceId, title) {
    const id = createUuid();
    const { layout } = requireListed(sourceId, repository.getRecord(sourceId));
    await saveMaze({ id, title, layout });
    return id;
  }

  async function deleteMaze(id) {
    await updateMaze(id, () => ({ isDeleted: true, intent: null }));
  }

  const setIntent = (id, action, fields) =>
    updateMaze(id, record => ({
      intent: { id: createUuid(), action, fields },
      hasRequestedPublish: record.hasRequestedPublish || action === 'publish',
      failure: null,
    }));

  /** Rejects unless the stored layout has a test run. */
  async function publishMaze(id, { title, classId }) {
    if (!repository.getRecord(id)?.testRun) {
      throw new DesignError({
        code: 'test_run_missing',
        message: `maze id=${id} has no testRun`,
        userMessage: text.publish.testRun.message,
      });
    }
    await setIntent(id, 'publish', { title, classId });
  }

  async function retryUpload(id) {
    await withMaze(id, () => queue.clearFailures(id));
    requestSync();
  }

  return {
    assertCanCreateMaze,
    /** Holds back the server's changes to the maze until `closeMaze`. It need not exist yet. */
    openMaze: repository.markOpen,
    saveMaze,
    closeMaze,
    renameMaze,
    duplicateMaze,
    deleteMaze,
    /** Ignores a run of a `layout` that is no longer the stored one. */
    saveTestRun: (id, layout, { moves, timeMs }) =>
      updateMaze(id, record =>
        isSameLayout(layout, record.layout)
          ? { testRun: { moves, timeMs } }
          : {},
      ),
    publishMaze,
    /** Also cancels a queued publish. */
    hideMaze: id => setIntent(id, 'hide'),
    unhideMaze: id => setIntent(id, 'unhide'),
    dismissFailure: id => updateMaze(id, () => ({ failure: null })),
    retryUpload,
  };
}
