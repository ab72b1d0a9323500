import { enqueueUnsentDesigns } from '../designs/designMutations';
import { createRetryingTask } from './retryingTask';
import { waitAtMost } from './waitAtMost';

// How long a local version waits for its conflict copy to download before it is replaced.
const COPY_DOWNLOAD_WAIT_MS = 10000;

/**
 * Decides when to push, pull and transfer media. The tasks run and back off independently, so
 * that a long download never delays an upload.
 */
export function createSyncScheduler({
  loadData,
  repository,
  queue,
  changes,
  media,
  enqueuePendingActions,
  onPullSettled,
  pullMazes,
}) {
  const mediaTask = createRetryingTask(async () => {
    await loadData();
    await media.transferMedia();
  });

  const pushTask = createRetryingTask(async () => {
    await loadData();
    await enqueueUnsentDesigns({ repository, queue });
    await enqueuePendingActions();
    try {
      await queue.sendMutations();
    } finally {
      if (changes.listReleasedRecords().length > 0) {
        pullTask.run();
      }
    }
    mediaTask.run();
  });

  const pullTask = createRetryingTask(async () => {
    try {
      await loadData();
      // Listed before the pull, which then includes every copy that their uploads have made.
      const releasedRecords = changes.listReleasedRecords();
      if (await changes.pullChanges()) {
        pushTask.run();
      }
      if (releasedRecords.length > 0) {
        await waitAtMost(mediaTask.run(), COPY_DOWNLOAD_WAIT_MS);
        await changes.applyDeferredChanges(releasedRecords);
      }
      if (changes.listReleasedRecords().length > 0) {
        pullTask.run();
      }
    } catch (error) {
      onPullSettled(error);
      throw error;
    }
    onPullSettled(null);
    mediaTask.run();
  });

  const mazePullTask = createRetryingTask(pullMazes);

  const tasks = [pushTask, pullTask, mediaTask, mazePullTask];

  return {
    requestPush: pushTask.run,
    requestPull: pullTask.run,
    requestMazePull: mazePullTask.run,
    enable: () => tasks.forEach(task => task.enable()),
    disable: () => tasks.forEach(task => task.disable()),

    /** Pushes and pulls now, whatever the backoff. Resolves when the designs' pull has ended. */
    async synchronize() {
      tasks.forEach(task => task.resetBackoff());
      media.resetAbandonedTransfers();
      pushTask.run();
      mazePullTask.run();
      await pullTask.run();
    },

    /** Resolves when no task is running. A retry may still be scheduled. */
    async waitUntilIdle() {
      while (tasks.some(task => task.getActiveRun())) {
        await Promise.all(tasks.map(task => task.getActiveRun()));
      }
    },
  };
}
