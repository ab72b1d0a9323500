import { randomUUID } from 'node:crypto';

import { getSceneBoundsMm, serializeScene } from '../../src/modeling/scene';
import { requestApi } from './api';

/** Stores a design on the server, as if `account` had saved it on another device. */
export async function uploadDesign(account, title, scene) {
  const form = new FormData();
  form.set('kind', 'scene');
  form.set(
    'file',
    new Blob([serializeScene(scene)], { type: 'application/json' }),
    'scene.json',
  );
  const media = await requestApi('POST', '/media', { account, body: form });
  await requestApi('PUT', `/designs/${randomUUID()}`, {
    account,
    body: {
      mutationId: randomUUID(),
      baseRevision: 0,
      module: scene.module,
      title,
      sceneFileKey: media.key,
      thumbnailKey: null,
      boundsMm: getSceneBoundsMm(scene),
      updatedAt: new Date().toISOString(),
    },
  });
}
