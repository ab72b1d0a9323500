import { v4 as createUuid } from 'uuid';

import { strings } from '../../translations';
import {
  convertError,
  DesignError,
  requireListed,
} from '../designs/DesignError';
import { getVersion, hasVolume } from '../designs/designRecord';
import { isCompletePng } from '../designs/isCompletePng';
import { getReleaseChanges } from './shareStore';

function assertShareable({ id, status, boundsMm }) {
  if (status === 'removed') {
    throw new DesignError({
      code: 'design_removed',
      message: `design id=${id} has status=removed`,
      userMessage: strings.share.removed.message,
    });
  }
  if (!hasVolume(boundsMm)) {
    throw new DesignError({
      code: 'design_empty',
      message: `design id=${id} has no volume`,
      userMessage: strings.share.empty.message,
    });
  }
}

/**
 * What an owner does to share a design. Each action finishes on the device, or rejects with
 * `DesignError`. A later action replaces one that is still queued.
 */
export function createShareActions({
  shares,
  repository,
  loadData,
  requestSync,
}) {
  async function changeRecord(id, getChanges) {
    try {
      await loadData();
      await repository.withDesign(id, async design =>
        shares.updateRecord(id, await getChanges(requireListed(id, design))),
      );
    } catch (error) {
      throw convertError(error);
    }
  }

  /** Resolves with the file's name, or with null if there is no usable picture. */
  async function writeCover(id, pngBytes) {
    return pngBytes && isCompletePng(pngBytes)
      ? repository.files.writeCover(id, pngBytes).catch(() => null)
      : null;
  }

  /**
   * Publishes the design as it was last saved.
   *
   * @param {object} fields `title`, `description`, `tags`, `visibility`, `classId` and `allowRemix`.
   * @param {{ angleId: string, pngBytes: Uint8Array | null }} [cover]
   */
  async function publishDesign(id, fields, cover) {
    await changeRecord(id, async design => {
      assertShareable(design);
      return {
        intent: {
          id: createUuid(),
          action: 'publish',
          fields,
          version: getVersion(design),
          coverName: await writeCover(id, cover?.pngBytes),
        },
        coverAngleId: cover?.angleId ?? null,
        draft: null,
        failure: null,
      };
    });
    requestSync();
  }

  async function changeVisibility(id, action) {
    await changeRecord(id, () => ({
      ...getReleaseChanges(shares.getRecord(id)),
      intent: { id: createUuid(), action },
      failure: null,
    }));
    requestSync();
  }

  return {
    publishDesign,
    hideDesign: id => changeVisibility(id, 'hide'),
    /** Shows the hidden snapshot again, without the edits made since. */
    unhideDesign: id => changeVisibility(id, 'unhide'),
    saveDraft: (id, draft) => changeRecord(id, () => ({ draft })),
    dismissFailure: id => changeRecord(id, () => ({ failure: null })),

    /** The values that the share form starts from: typed ones, then queued, then published. */
    getFormState(id) {
      const { draft, intent, coverAngleId } = shares.getRecord(id) ?? {};
      return {
        fields: draft ?? intent?.fields ?? repository.getRecord(id)?.share,
        coverAngleId,
      };
    },
  };
}
