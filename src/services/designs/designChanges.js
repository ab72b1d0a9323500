import { isRefusal } from '../../api/ApiError';
import { fetchDesignChanges } from '../../api/designs';
import { downloadMediaText } from '../../api/media';
import { hasUnsentEdits } from '../sync/localEdits';
import { pullChangeFeed } from '../sync/pullChangeFeed';
import {
  getSharingFields,
  mergeServerDesign,
  selectLaterChange,
} from './designRecord';

/** Pulls the server's changes into the index. Scenes and pictures follow in `designMedia`. */
export function createDesignChanges({ client, repository, queue }) {
  const isInUse = record =>
    repository.isOpen(record.id) ||
    record.isDeleted ||
    hasUnsentEdits(record) ||
    Boolean(repository.getPinnedVersion(record.id)) ||
    queue.listMutations(record.id).length > 0;

  async function applyChange(record, { design }) {
    if (design) {
      const merged = {
        ...mergeServerDesign(record, design),
        deferredChange: null,
      };
      if (JSON.stringify(merged) !== JSON.stringify(record)) {
        await repository.putRecord(merged);
      }
    } else if (record) {
      await repository.removeDesign(record.id);
    }
  }

  function receiveChange(id, change) {
    return repository.withDesign(id, async record => {
      // A page that was fetched before a local deletion finished may still list the design.
      if (
        record
          ? change.design?.revision < record.revision
          : repository.wasRemoved(id)
      ) {
        return;
      }
      if (!record || !(isInUse(record) || record.deferredChange)) {
        await applyChange(record, change);
      } else if (
        !record.deferredChange &&
        change.design?.revision === record.revision
      ) {
        // The same revision has the same scene and title, so there is nothing to hold back.
        const { sceneFileKey, thumbnailKey } = change.design;
        await repository.updateRecord(record, {
          ...getSharingFields(record, change.design),
          sceneFileKey,
          thumbnailKey,
        });
      } else {
        const deferredChange = selectLaterChange(record.deferredChange, change);
        // The status is not part of a revision, so an open design shows a removal at once.
        await repository.updateRecord(record, {
          ...(change.design && getSharingFields(record, change.design)),
          deferredChange,
        });
      }
    });
  }

  /** Gives a recovered design its title back, and its revision too if the scenes are equal. */
  async function reconcileRecoveredDesign({ id, deferredChange }) {
    const design = deferredChange?.design;
    const serverText =
      design &&
      (await downloadMediaText(client, design.sceneFileKey).catch(error => {
        if (!isRefusal(error)) {
          throw error;
        }
      }));
    await repository.withDesign(id, async record => {
      if (!record?.isRecovered) {
        return;
      }
      const { text } = await repository.files.readLatestScene(id);
      const changes = serverText === text &&
        design && {
          ...mergeServerDesign(record, design),
          sceneRevision: design.revision,
          uploadedSequence: record.sequence,
          uploadedEditCount: record.editCount,
        };
      const title = design?.title ?? record.title;
      await repository.updateRecord(record, {
        ...changes,
        title,
        challengeId: design?.challengeId ?? null,
        isRecovered: false,
      });
    });
  }

  /** Resolves with whether it left recovered designs to upload. */
  async function pullChanges() {
    await pullChangeFeed({
      cursor: await repository.readCursor(),
      fetchPage: cursor => fetchDesignChanges(client, cursor),
      applyPage: page =>
        Promise.all([
          ...page.designs.map(design => receiveChange(design.id, { design })),
          ...page.deletedIds.map(id => receiveChange(id, { design: null })),
        ]),
      writeCursor: repository.writeCursor,
    });
    const recoveredRecords = repository
      .listRecords()
      .filter(record => record.isRecovered);
    for (const record of recoveredRecords) {
      await reconcileRecoveredDesign(record);
    }
    return recoveredRecords.length > 0;
  }

  /** The records whose deferred change is no longer held back. */
  function listReleasedRecords() {
    return repository
      .listRecords()
      .filter(record => record.deferredChange && !isInUse(record));
  }

  async function applyDeferredChanges(records) {
    for (const { id, editCount } of records) {
      await repository.withDesign(id, async record => {
        if (
          record?.deferredChange &&
          record.editCount === editCount &&
          !isInUse(record)
        ) {
          await applyChange(record, record.deferredChange);
        }
      });
    }
  }

  return {
    receiveChange,
    pullChanges,
    listReleasedRecords,
    applyDeferredChanges,
  };
}
