import { randomUUID } from 'node:crypto';

import { requestApi } from './api';
import { publishSampleDesign, uploadSampleCover } from './gallery';
import { getButton } from './screens';

/** From the World of a teacher who has exactly one class. */
export async function openClassDashboard(page) {
  await getButton(page, 'My classes').tap();
  await getButton(page, 'Class settings').waitFor();
}

export function getStudentRow(page, name) {
  return page.getByTestId('student-row').filter({ hasText: name });
}

/** Taps each button in turn. A tap waits until the previous sheet no longer covers its button. */
export async function tapButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

export async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}

/** Returns the design's id. */
export function publishToClass(student, schoolClass, sampleName, fields) {
  return publishSampleDesign(student, sampleName, {
    visibility: 'class',
    classId: schoolClass.id,
    ...fields,
  });
}

/** Returns the comment's id. */
export async function sendPresetComment(account, designId, presetId) {
  const route = `/gallery/${designId}/comments/${randomUUID()}`;
  return (await requestApi('PUT', route, { account, body: { presetId } })).id;
}

/** Gives a design of revision 1 a sample's picture. */
export async function addSampleThumbnail(account, designId, sampleName) {
  await requestApi('PUT', `/designs/${designId}/thumbnail`, {
    account,
    body: {
      revision: 1,
      thumbnailKey: await uploadSampleCover(account, sampleName),
    },
  });
}
