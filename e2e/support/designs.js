import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getSceneBoundsMm, serializeScene } from '../../src/modeling/scene';
import { requestApi } from './api';
import { refuseRequests } from './screenshots';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/seed/designs');

/**
 * Stores a design on the server, as if `account` had saved it on another device, and returns
 * its id. `fields` are added to the save request.
 */
export async function uploadDesign(account, title, scene, fields) {
  const form = new FormData();
  form.set('kind', 'scene');
  form.set(
    'file',
    new Blob([serializeScene(scene)], { type: 'application/json' }),
    'scene.json',
  );
  const media = await requestApi('POST', '/media', { account, body: form });
  const designId = randomUUID();
  await requestApi('PUT', `/designs/${designId}`, {
    account,
    body: {
      mutationId: randomUUID(),
      baseRevision: 0,
      module: scene.module,
      title,
      sceneFileKey: media.key,
      boundsMm: getSceneBoundsMm(scene),
      updatedAt: new Date().toISOString(),
      ...fields,
    },
  });
  return designId;
}

export async function uploadSampleDesign(account, sampleName, title) {
  const scenePath = path.join(SAMPLE_DIRECTORY, `${sampleName}.json`);
  const scene = JSON.parse(await readFile(scenePath));
  return uploadDesign(account, title, scene);
}

/** Reads the change feed to its end: a design that changes during one read is in the next. */
export async function listServerDesigns(account) {
  const designsById = new Map();
  let cursor = '';
  for (;;) {
    const page = await requestApi('GET', `/designs/changes?cursor=${cursor}`, {
      account,
    });
    page.designs.forEach(design => designsById.set(design.id, design));
    page.deletedIds.forEach(id => designsById.delete(id));
    if (page.nextCursor === cursor) {
      return [...designsById.values()];
    }
    cursor = page.nextCursor;
  }
}

export async function listServerTitles(account) {
  const designs = await listServerDesigns(account);
  return designs.map(design => design.title).sort();
}

/** Answers this page's design saves with a 4xx. Returns a function that lets them through again. */
export async function refuseDesignSaves(page) {
  const saveUrlPattern = /\/designs\/[0-9a-f-]{36}$/;
  await refuseRequests(page, saveUrlPattern, {
    code: 'design_limit_reached',
    message: 'Your Workshop is full. Delete a design first.',
  });
  return () => page.unroute(saveUrlPattern);
}
