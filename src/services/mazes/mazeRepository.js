import { createEntityIndex } from '../sync/createEntityIndex';
import { hasUnsentEdits } from '../sync/localEdits';
import {
  createRecord,
  getServerContent,
  isPublishPending,
  isValidRecord,
} from './mazeRecord';

const SHARD_COUNT = 16;

/** One user's maze records. Functions that take a record must be called inside `withMaze`. */
export function createMazeRepository(userStorage) {
  const index = createEntityIndex(userStorage, {
    name: 'mazes',
    cursorName: 'mazeCursor',
    shardCount: SHARD_COUNT,
    isValidRecord,
  });

  /** Runs `task(record | undefined)` while no other task uses the maze. */
  const withMaze = (id, task) =>
    index.runExclusive(id, () => task(index.getRecord(id)));

  const isInUse = record =>
    index.isOpen(record.id) ||
    record.isDeleted ||
    hasUnsentEdits(record) ||
    isPublishPending(record);

  /** Stores `record`. If it is not in use, the server's later content or tombstone takes effect. */
  async function commitRecord(record) {
    const { id, serverMaze } = record;
    const isReleased = !isInUse(record);
    if (isReleased && record.hasTombstone) {
      await index.removeEntity(id);
      return;
    }
    const merged =
      isReleased && serverMaze?.revision > record.revision
        ? { ...record, ...getServerContent(record, serverMaze) }
        : record;
    if (JSON.stringify(merged) !== JSON.stringify(index.getRecord(id))) {
      await index.putRecord(merged);
    }
  }

  const createRecordFromServer = serverMaze =>
    createRecord({
      id: serverMaze.id,
      ...getServerContent(undefined, serverMaze),
      serverMaze,
    });

  function receiveMaze(serverMaze) {
    return withMaze(serverMaze.id, async record => {
      if (!record) {
        // A page that was fetched before a local deletion finished may still list the maze.
        if (!index.wasRemoved(serverMaze.id)) {
          await index.putRecord(createRecordFromServer(serverMaze));
        }
      } else if (serverMaze.revision >= (record.serverMaze?.revision ?? 0)) {
        await commitRecord({ ...record, serverMaze });
      }
    });
  }

  const receiveTombstone = id =>
    withMaze(
      id,
      record => record && commitRecord({ ...record, hasTombstone: true }),
    );

  return {
    ...index,
    withMaze,
    commitRecord,
    restoreMaze: serverMaze =>
      index.putRecord(createRecordFromServer(serverMaze)),
    receiveMaze,
    receiveTombstone,
  };
}
