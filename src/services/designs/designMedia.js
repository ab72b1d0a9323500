import { isRefusal } from '../../api/ApiError';
import { putDesignThumbnail } from '../../api/designs';
import {
  downloadMediaBytes,
  downloadMediaText,
  uploadMedia,
} from '../../api/media';
import { parseScene, SceneError } from '../../modeling/scene';
import {
  isListed,
  isSceneOutdated,
  needsThumbnailDownload,
  needsThumbnailUpload,
} from './designRecord';
import { isCompletePng } from './isCompletePng';

const BACKGROUND_SCENE_TIMEOUT_MS = 120000;
const CONCURRENT_TRANSFER_COUNT = 3;

/** Moves scenes and pictures in the background. What to move follows from the records alone. */
export function createDesignMedia({ client, repository }) {
  // Transfers that cannot succeed as they are. They are tried again after a refresh or restart.
  const abandonedTransferIds = new Set();

  /** Resolves with the server's scene once it has been validated. */
  async function downloadScene({ sceneFileKey }, options) {
    const text = await downloadMediaText(client, sceneFileKey, options);
    parseScene(text);
    return { text, sceneFileKey };
  }

  /** Call inside `withDesign`. Does nothing if the record no longer lacks this scene. */
  async function commitDownload(record, { text, sceneFileKey }) {
    if (
      isListed(record) &&
      isSceneOutdated(record) &&
      record.sceneFileKey === sceneFileKey
    ) {
      return repository.commitScene(record, text, sequence => ({
        uploadedSequence: sequence,
        sceneRevision: record.revision,
      }));
    }
    return record;
  }

  async function transferScene(requested) {
    const download = await downloadScene(requested, {
      timeoutMs: BACKGROUND_SCENE_TIMEOUT_MS,
    });
    await repository.withDesign(requested.id, async record => {
      if (record && !repository.isOpen(record.id)) {
        await commitDownload(record, download);
      }
    });
  }

  async function downloadThumbnail({ id, thumbnailKey: key }) {
    const bytes = await downloadMediaBytes(client, key).catch(error => {
      if (!isRefusal(error)) {
        throw error;
      }
    });
    await repository.withDesign(id, async record => {
      if (
        record?.thumbnailKey !== key ||
        !isListed(record) ||
        !needsThumbnailDownload(record)
      ) {
        return;
      }
      if (bytes && isCompletePng(bytes)) {
        const name = await repository.files.writeThumbnail(id, bytes);
        await repository.commitThumbnail(record, { name, sequence: null, key });
      } else {
        // Without a key the picture counts as stale, and this device renders its own.
        await repository.updateRecord(record, { thumbnailKey: null });
      }
    });
  }

  async function uploadThumbnail({ id, revision, thumbnail }) {
    const filePart = await repository.files.createThumbnailPart(
      id,
      thumbnail.name,
    );
    const thumbnailKey = await uploadMedia(client, {
      kind: 'thumbnail',
      filePart,
    });
    const { outcome } = await putDesignThumbnail(client, id, {
      revision,
      thumbnailKey,
    });
    if (outcome === 'ignored') {
      abandonedTransferIds.add(`${thumbnail.name}@${revision}`);
      return;
    }
    await repository.withDesign(id, async record => {
      if (record?.revision === revision) {
        await repository.updateRecord(record, { thumbnailKey });
      }
    });
  }

  // In order of priority: pictures fill the Workshop, and a scene also downloads when opened.
  const transferKinds = [
    {
      isNeeded: needsThumbnailDownload,
      getTransferId: record => record.thumbnailKey,
      transfer: downloadThumbnail,
    },
    {
      isNeeded: record =>
        isSceneOutdated(record) && !repository.isOpen(record.id),
      getTransferId: record => record.sceneFileKey,
      transfer: transferScene,
    },
    {
      isNeeded: needsThumbnailUpload,
      getTransferId: record => `${record.thumbnail.name}@${record.revision}`,
      transfer: uploadThumbnail,
    },
  ];

  async function runTransfer({ kind, id }) {
    const record = repository.getRecord(id);
    if (!record || !isListed(record) || !kind.isNeeded(record)) {
      return;
    }
    const transferId = kind.getTransferId(record);
    try {
      if (!abandonedTransferIds.has(transferId)) {
        await kind.transfer(record);
      }
    } catch (error) {
      if (!isRefusal(error) && !(error instanceof SceneError)) {
        throw error;
      }
      abandonedTransferIds.add(transferId);
    }
  }

  /** Runs every needed transfer, newest design first. Rejects if one must be retried later. */
  async function transferMedia() {
    const records = repository.listRecords();
    const jobs = transferKinds
      .flatMap(kind =>
        records
          .filter(kind.isNeeded)
          .sort((first, second) =>
            first.updatedAt < second.updatedAt ? 1 : -1,
          )
          .map(({ id }) => ({ kind, id })),
      )
      .reverse();
    const errors = [];
    // A worker ends at its first error: one bad file spares the others, an outage ends the run.
    async function runWorker() {
      while (jobs.length > 0) {
        await runTransfer(jobs.pop());
      }
    }
    await Promise.all(
      Array.from({ length: CONCURRENT_TRANSFER_COUNT }, () =>
        runWorker().catch(error => errors.push(error)),
      ),
    );
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  return {
    downloadScene,
    commitDownload,
    transferMedia,
    resetAbandonedTransfers: () => abandonedTransferIds.clear(),
  };
}
