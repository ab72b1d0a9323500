import { isRefusal } from '../../api/ApiError';
import { putMazeRun, putMazeRunResult } from '../../api/mazes';

const FINISH_MAZE_RUN = 'finishMazeRun';

/**
 * @typedef {{ status: 'waiting' }
 *   | { status: 'accepted', result: object }
 *   | { status: 'refused', userMessage: string }} RunUpload
 *   `waiting` follows a failed attempt, which the queue repeats.
 */

/** Sends finished runs through the queue, which keeps them across restarts under their run id. */
export function createMazeRuns({
  client,
  queue,
  loadData,
  requestSync,
  onChange,
}) {
  /** @type {Map<string, RunUpload>} */
  const uploadsByRunId = new Map();
  const resultListeners = new Set();

  function setUpload(runId, upload) {
    uploadsByRunId.set(runId, upload);
    onChange();
  }

  queue.registerHandler(FINISH_MAZE_RUN, {
    isDiscardedOnFailure: true,
    prepareRequest: async ({ payload }) => payload,
    async sendRequest({ entityId: runId, payload: { mazeId, ...body } }) {
      try {
        return await putMazeRunResult(client, mazeId, runId, body);
      } catch (error) {
        if (!isRefusal(error)) {
          setUpload(runId, { status: 'waiting' });
        }
        throw error;
      }
    },
    async applyReply({ entityId: runId }, result) {
      setUpload(runId, { status: 'accepted', result });
      resultListeners.forEach(listener => listener());
    },
    async handleFailure({ entityId: runId }, { userMessage }) {
      setUpload(runId, { status: 'refused', userMessage });
    },
  });

  return {
    /** Counts a play. A failure is ignored, because the result also starts its run. */
    startRun: (mazeId, runId) =>
      putMazeRun(client, mazeId, runId).catch(() => {}),

    /** Resolves once the run is stored on the device. */
    async submitRun({ runId, mazeId, moves, mazeChallengeId }) {
      await loadData();
      await queue.enqueueMutation({
        type: FINISH_MAZE_RUN,
        entityId: runId,
        payload: { mazeId, moves, mazeChallengeId },
      });
      requestSync();
    },

    /** Returns the run's `RunUpload`, or null until its first attempt has ended. */
    getUpload: runId => uploadsByRunId.get(runId) ?? null,

    /** `listener()` runs after the server has accepted a run. */
    subscribeToResults(listener) {
      resultListeners.add(listener);
      return () => resultListeners.delete(listener);
    },
  };
}
