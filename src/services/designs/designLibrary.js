import { v4 as createUuid } from 'uuid';

import { MAX_DESIGN_COUNT } from '../../config/limits';
import { getSceneBoundsMm, serializeScene } from '../../modeling/scene';
import { strings } from '../../translations';
import { hasUnsentEdits, normalizeTitle } from '../sync/localEdits';
import { convertError, DesignError, requireListed } from './DesignError';
import { DELETE_DESIGN, SAVE_DESIGN } from './designMutations';
import { createRecord, getEditChanges, isListed } from './designRecord';
import { isCompletePng } from './isCompletePng';
import { createSceneLoader } from './sceneLoader';

/** What screens do with designs. Every write finishes on the device and uploads afterwards. */
export function createDesignLibrary(dependencies) {
  const {
    repository,
    queue,
    media,
    summaries,
    shares,
    loadData,
    requestSync,
    getNowMs,
  } = dependencies;
  // The stored text of each open design, so that a save without changes writes nothing.
  const openTextsById = new Map();

  async function withDesign(id, task) {
    try {
      await loadData();
      return await repository.withDesign(id, task);
    } catch (error) {
      throw convertError(error);
    }
  }

  const loadScene = createSceneLoader({
    repository,
    media,
    withDesign,
    isBeingEdited: id => openTextsById.has(id),
  });

  /** The record already marks the design as unsent, so the next sync repairs a failure here. */
  async function queueMutation(type, id) {
    await Promise.allSettled([queue.enqueueMutation({ type, entityId: id })]);
    requestSync();
  }

  /** Throws at the design limit. Call before opening the editor on a new design. */
  function assertCanCreateDesign() {
    const designCount = summaries.listSummaries().length;
    if (designCount >= MAX_DESIGN_COUNT) {
      throw new DesignError({
        code: 'design_limit_reached',
        message: `designCount must be below ${MAX_DESIGN_COUNT}, got ${designCount}`,
        userMessage: strings.sync.designLimitReached(MAX_DESIGN_COUNT),
      });
    }
  }

  function createDraftRecord(fields) {
    assertCanCreateDesign();
    const title = normalizeTitle(fields.title, strings.sync.untitledDesign);
    return createRecord({
      ...fields,
      title,
      updatedAt: new Date(0).toISOString(),
    });
  }

  async function openDesign(id) {
    repository.markOpen(id);
    try {
      const { scene, text, record, wasRecovered } = await loadScene(id);
      if (repository.isOpen(id)) {
        openTextsById.set(id, text);
      }
      return { scene, title: record.title, wasRecovered };
    } catch (error) {
      repository.markClosed(id);
      throw error;
    }
  }

  async function writeEdit(record, { title, scene, text }) {
    const changes = {
      ...getEditChanges(record, getNowMs()),
      title: normalizeTitle(title, record.title),
    };
    if (text !== openTextsById.get(record.id)) {
      const boundsMm = getSceneBoundsMm(scene);
      return repository.commitScene(record, text, () => ({
        ...changes,
        boundsMm,
      }));
    }
    return changes.title === record.title
      ? record
      : repository.updateRecord(record, changes);
  }

  async function saveDesign(
    { id, module, title, scene, challengeId = null },
    { shouldUpload = true } = {},
  ) {
    const text = serializeScene(scene);
    await withDesign(id, async storedRecord => {
      const record = await writeEdit(
        storedRecord
          ? requireListed(id, storedRecord)
          : createDraftRecord({ id, module, title, challengeId }),
        { title, scene, text },
      );
      if (!storedRecord && !repository.isOpen(id)) {
        repository.markOpen(id);
      }
      const isOpen = repository.isOpen(id);
      if (isOpen) {
        openTextsById.set(id, text);
      }
      // Each upload of a design that was deleted elsewhere makes a copy, so it waits for close.
      const isDeletedOnServer = record.deferredChange?.design === null;
      if (
        hasUnsentEdits(record) &&
        (!isOpen || (shouldUpload && !isDeletedOnServer))
      ) {
        await queueMutation(SAVE_DESIGN, id);
      }
    });
  }

  /** Never rejects. It takes effect after the saves that were called before it. */
  async function closeDesign(id) {
    function markClosed() {
      repository.markClosed(id);
      if (!repository.isOpen(id)) {
        openTextsById.delete(id);
      }
    }
    await withDesign(id, async record => {
      markClosed();
      if (
        record &&
        isListed(record) &&
        hasUnsentEdits(record) &&
        !record.isRecovered
      ) {
        await queueMutation(SAVE_DESIGN, id);
      }
    }).catch(markClosed);
    requestSync();
  }

  async function readScene(id) {
    const { scene, sequence } = await loadScene(id);
    return { scene, sequence };
  }

  /** Ignores a picture of a scene that has been replaced or deleted since it was read. */
  function saveThumbnail(id, sequence, pngBytes) {
    return withDesign(id, async record => {
      if (!isCompletePng(pngBytes)) {
        const message = `pngBytes must be a complete PNG, got ${pngBytes.length} other bytes`;
        throw new DesignError({ code: 'thumbnail_invalid', message });
      }
      if (record?.sequence === sequence && isListed(record)) {
        const name = await repository.files.writeThumbnail(id, pngBytes);
        await repository.commitThumbnail(record, { name, sequence, key: null });
        requestSync();
      }
    });
  }

  function renameDesign(id, newTitle) {
    return withDesign(id, async record => {
      const title = normalizeTitle(newTitle, requireListed(id, record).title);
      if (title !== record.title) {
        await repository.updateRecord(record, {
          ...getEditChanges(record, getNowMs()),
          title,
        });
        await queueMutation(SAVE_DESIGN, id);
      }
    });
  }

  async function copyThumbnail(source, record) {
    const name = await repository.files.copyThumbnail(
      source.id,
      source.thumbnail.name,
      record.id,
    );
    await repository.commitThumbnail(record, {
      name,
      sequence: record.sequence,
      key: null,
    });
  }

  /** Resolves with the id of the duplicate. */
  async function duplicateDesign(sourceId, title) {
    assertCanCreateDesign();
    const { scene, text, record: source } = await loadScene(sourceId);
    const id = createUuid();
    await withDesign(id, async () => {
      const fields = {
        id,
        module: source.module,
        title,
        duplicateOfId: sourceId,
        isXpSettled: true,
      };
      const record = await writeEdit(createDraftRecord(fields), {
        title,
        scene,
        text,
      });
      if (source.thumbnail?.sequence === source.sequence) {
        // Without the copy the picture is stale, and the Workshop renders it.
        await Promise.allSettled([copyThumbnail(source, record)]);
      }
      await queueMutation(SAVE_DESIGN, id);
    });
    return id;
  }

  function deleteDesign(id) {
    return withDesign(id, async record => {
      if (record && !record.isDeleted) {
        // A publish that is still queued is cancelled, and no longer pins the design.
        await shares.removeRecord(id);
        await repository.updateRecord(record, {
          isDeleted: true,
          isRecovered: false,
        });
        if (repository.getPinnedVersion(id)) {
          // The sync queues the deletion once the submission has been answered.
          return;
        }
        // The mark is the deletion. The sync repeats whichever of these steps fails.
        await Promise.allSettled([
          repository.files.removeDesign(id),
          queue.discardUnsentMutations(id),
        ]);
        await queueMutation(DELETE_DESIGN, id);
      }
    });
  }

  async function retryUpload(id) {
    await withDesign(id, () => queue.clearFailures(id));
    requestSync();
  }

  return {
    assertCanCreateDesign,
    openDesign,
    saveDesign,
    closeDesign,
    readScene,
    saveThumbnail,
    renameDesign,
    duplicateDesign,
    deleteDesign,
    retryUpload,
  };
}
