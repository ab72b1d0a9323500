import { SceneError } from '../../modeling/scene';
import { isNewerVersionError } from '../../storage/designFiles';
import { strings } from '../../translations';
import { waitAtMost } from '../sync/waitAtMost';
import { DesignError, requireListed } from './DesignError';
import { isSceneOutdated } from './designRecord';

// How long opening waits for a newer scene when an older one is on the device.
const NEWER_SCENE_WAIT_MS = 4000;

/** Returns `loadScene(id)`, which resolves with `{ scene, text, sequence, record, wasRecovered }`. */
export function createSceneLoader({
  repository,
  media,
  withDesign,
  isBeingEdited,
}) {
  async function downloadNewerScene({ record, scene }) {
    try {
      const download = media.downloadScene(record);
      return await (scene
        ? waitAtMost(download, NEWER_SCENE_WAIT_MS)
        : download);
    } catch (error) {
      if (
        isNewerVersionError(error) ||
        (!scene && error instanceof SceneError)
      ) {
        throw error;
      }
      return null;
    }
  }

  /** Reads the scene, after downloading it if the server has a newer one and can be reached. */
  async function loadScene(id) {
    const readLocal = record =>
      repository.readCurrentScene(requireListed(id, record));
    let local = await withDesign(id, readLocal);
    const download =
      isSceneOutdated(local.record) && (await downloadNewerScene(local));
    if (download) {
      local = await withDesign(id, async record => {
        requireListed(id, record);
        return readLocal(
          isBeingEdited(id)
            ? record
            : await media.commitDownload(record, download),
        );
      });
    }
    if (!local.scene) {
      throw new DesignError({
        code: 'scene_unavailable',
        message: `the scene of design id=${id} is not downloaded`,
        userMessage: strings.sync.sceneUnavailable,
      });
    }
    return local;
  }

  return loadScene;
}
