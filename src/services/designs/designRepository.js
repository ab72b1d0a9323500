import { getSceneBoundsMm, SceneError } from '../../modeling/scene';
import {
  createDesignFiles,
  isNewerVersionError,
} from '../../storage/designFiles';
import { strings } from '../../translations';
import { createEntityIndex } from '../sync/createEntityIndex';
import {
  createRecord,
  getEditChanges,
  hasUnsentScene,
  isValidRecord,
} from './designRecord';

const SHARD_COUNT = 64;
// The time of a recovered edit is unknown. This one loses a conflict, and so becomes the copy.
const UNKNOWN_TIME = '2000-01-01T00:00:00.000Z';

/**
 * Keeps the index and the files of one user's designs consistent across kills and failed writes.
 * Functions that take a record must be called inside `withDesign`.
 *
 * `listPinnedVersions(id)` returns the versions that a queued submission or publish refers to.
 * Until it is released, the oldest is the one that uploads, and later edits and a deletion wait.
 */
export function createDesignRepository({
  fileSystem,
  userStorage,
  getNowMs,
  listPinnedVersions,
}) {
  const files = createDesignFiles(fileSystem, userStorage.directory);
  const index = createEntityIndex(userStorage, {
    name: 'designs',
    cursorName: 'designCursor',
    shardCount: SHARD_COUNT,
    isValidRecord,
  });
  const { runExclusive, updateRecord } = index;

  const getPinnedVersion = id =>
    listPinnedVersions(id).sort(
      (first, second) => first.editCount - second.editCount,
    )[0];

  /** The files go first: files without a record would be recovered as a design. */
  async function removeDesign(id) {
    await files.removeDesign(id);
    await index.removeEntity(id);
  }

  async function settlePendingWrite(record) {
    const { sequence, changes } = record.pendingWrite;
    const latest = await files.readLatestScene(record.id).catch(error => {
      if (isNewerVersionError(error)) {
        return { sequence };
      }
      throw error;
    });
    if (latest.sequence >= sequence) {
      await updateRecord(record, { ...changes, sequence, pendingWrite: null });
    } else if (record.sequence > 0 || record.revision > 0) {
      await updateRecord(record, { pendingWrite: null });
    } else {
      await index.removeRecord(record.id);
    }
  }

  /** Runs `task(record | undefined)` while no other task uses the design. */
  function withDesign(id, task) {
    return runExclusive(id, async () => {
      if (index.getRecord(id)?.pendingWrite) {
        await settlePendingWrite(index.getRecord(id));
      }
      return task(index.getRecord(id));
    });
  }

  /** Writes the next scene file, and applies `getChanges(sequence)` if and only if it is whole. */
  async function commitScene(record, text, getChanges) {
    const [highestOnDisk = 0] = await files.listSequences(record.id);
    const usedSequences = [
      record.sequence,
      record.uploadedSequence,
      record.thumbnail?.sequence,
    ];
    const sequence =
      Math.max(highestOnDisk, ...usedSequences.map(used => used ?? 0)) + 1;
    const changes = getChanges(sequence);
    await updateRecord(record, { pendingWrite: { sequence, changes } });
    await files.writeScene(record.id, sequence, text);
    const committed = await updateRecord(record, { ...changes, sequence });
    // The save is complete. The next one prunes whatever this one could not.
    await Promise.allSettled([
      files.pruneScenes(
        record.id,
        listPinnedVersions(record.id).map(version => version.sequence),
      ),
    ]);
    return committed;
  }

  async function commitThumbnail(record, thumbnail) {
    await updateRecord(record, { thumbnail });
    await Promise.allSettled([
      files.pruneThumbnails(record.id, thumbnail.name),
    ]);
  }

  function getRepairChanges(record, { scene, sequence }) {
    if (sequence > record.sequence) {
      return {
        ...getEditChanges(record, getNowMs()),
        sequence,
        boundsMm: getSceneBoundsMm(scene),
      };
    }
    if (
      record.revision > 0 &&
      (!hasUnsentScene(record) || sequence < record.uploadedSequence)
    ) {
      // The server has a later scene than any valid file, so the local one is outdated.
      return { sequence, sceneRevision: 0 };
    }
    return scene ? { sequence, boundsMm: getSceneBoundsMm(scene) } : null;
  }

  /**
   * Reads the highest valid scene file and corrects the record if that is not the expected one.
   * `scene` is undefined if only the server has a scene. Rejects with `SceneError` if nobody has.
   */
  async function readCurrentScene(record) {
    const latest = await files.readLatestScene(record.id);
    if (!latest.scene && record.revision === 0) {
      throw (
        latest.error ??
        new SceneError('scene_invalid', `design ${record.id} has no file`)
      );
    }
    const changes =
      latest.sequence !== record.sequence && getRepairChanges(record, latest);
    return {
      ...latest,
      record: changes ? await updateRecord(record, changes) : record,
    };
  }

  async function recoverDesign(id) {
    const { scene, sequence } = await files.readLatestScene(id);
    if (scene) {
      await index.writeCursor(null);
      await index.putRecord(
        createRecord({
          id,
          module: scene.module,
          title: strings.sync.recoveredDesign,
          updatedAt: UNKNOWN_TIME,
          boundsMm: getSceneBoundsMm(scene),
          sequence,
          editCount: 1,
          isXpSettled: true,
          isRecovered: true,
        }),
      );
    }
  }

  /** Loads the index. It reads the files only of interrupted writes and of unindexed designs. */
  async function loadDesigns() {
    await index.loadRecords();
    const unindexedIds = (await files.listDesignIds()).filter(
      id => !index.getRecord(id),
    );
    const interruptedRecords = index
      .listRecords()
      .filter(record => record.pendingWrite);
    // A design that cannot be repaired now keeps its files and must not hide the others.
    await Promise.allSettled([
      ...interruptedRecords.map(({ id }) => withDesign(id, () => {})),
      ...unindexedIds.map(recoverDesign),
    ]);
  }

  return {
    files,
    loadDesigns,
    getPinnedVersion,
    getRecord: index.getRecord,
    listRecords: index.listRecords,
    putRecord: index.putRecord,
    subscribe: index.subscribe,
    withDesign,
    updateRecord,
    commitScene,
    commitThumbnail,
    readCurrentScene,
    removeDesign,
    wasRemoved: index.wasRemoved,
    readCursor: index.readCursor,
    writeCursor: index.writeCursor,
    isOpen: index.isOpen,
    markOpen: index.markOpen,
    markClosed: index.markClosed,
  };
}
