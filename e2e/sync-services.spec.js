// The app's storage and sync services against the real server, in Node and without a browser.
import { randomUUID } from 'node:crypto';

import { AxiosError, getAdapter } from 'axios';

import { createPng } from '../dev/fakes/createPng';
import { createTestDevice } from '../dev/fakes/createTestDevice';
import { buildSolution, MAZE_LAYOUT } from '../dev/fakes/mazeFixtures';
import { fetchChallenges } from '../src/api/challenges';
import { getLocalDate } from '../src/config/localDate';
import { API_URL, expect, requestApi, test } from './support';

let tablet;
let phone;

async function startDevice({ user, token }) {
  const sendRequest = getAdapter('http');
  const link = { isOffline: false, shouldDropSaveReply: false };
  async function httpAdapter(config) {
    const response = link.isOffline ? null : await sendRequest(config);
    if (!response || (link.shouldDropSaveReply && config.method === 'put')) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return response;
  }
  const device = createTestDevice({
    userId: user.id,
    token,
    apiBaseUrl: API_URL,
    httpAdapter,
  });
  await device.start();
  return Object.assign(device, { link });
}

async function createSharedDesign() {
  const id = await tablet.createDesign(1);
  await phone.synchronize();
  return id;
}

async function expectBothDevices(expectedDesigns) {
  for (const device of [phone, tablet, phone]) {
    Object.assign(device.link, {
      isOffline: false,
      shouldDropSaveReply: false,
    });
    await device.synchronize();
  }
  for (const device of [phone, tablet]) {
    device.link.isOffline = true;
    expect(await device.describeDesigns()).toEqual(expectedDesigns);
    expect(device.services.getSyncStatus()).toMatchObject({
      pendingCount: 0,
      failedCount: 0,
    });
  }
}

test.beforeEach(async ({ account }) => {
  [tablet, phone] = [await startDevice(account), await startDevice(account)];
});

test.afterEach(() => [tablet, phone].forEach(device => device.stop()));

test('edits, renames, duplicates and deletes reach the other device', async ({
  account,
}) => {
  const id = await createSharedDesign();
  await phone.editDesign(id, 2);
  await phone.library.renameDesign(id, 'Fusée 🚀');
  await phone.library.duplicateDesign(id, 'Twin');
  await phone.library.deleteDesign(await phone.createDesign(3));
  await expectBothDevices(['Fusée 🚀: 2', 'Twin: 2']);
  expect((await requestApi('GET', '/me', { account })).xp).toBe(20);
});

test('a picture reaches the other device and causes no conflict', async () => {
  const id = await createSharedDesign();
  await phone.library.saveThumbnail(id, 1, createPng());
  await phone.synchronize();
  await tablet.synchronize();
  const { thumbnailUri } = tablet.services.getDesign(id);
  expect(thumbnailUri).not.toBeNull();

  await phone.editDesign(id, 2);
  await expectBothDevices(['Rocket: 2']);
  expect(tablet.services.getDesign(id)).toMatchObject({
    thumbnailUri,
    isThumbnailStale: true,
  });
});

test('an older offline edit becomes the copy', async () => {
  const id = await createSharedDesign();
  phone.link.isOffline = true;
  await phone.editDesign(id, 2);
  await new Promise(resolve => setTimeout(resolve, 5));
  await tablet.editDesign(id, 3);
  await expectBothDevices(['Rocket copy: 2', 'Rocket: 3']);
});

test('an edit that loses to a rename is replaced by the renamed scene', async () => {
  const id = await createSharedDesign();
  phone.link.isOffline = true;
  await phone.editDesign(id, 2);
  await new Promise(resolve => setTimeout(resolve, 5));
  await tablet.library.renameDesign(id, 'Comet');
  await tablet.synchronize();
  await expectBothDevices(['Comet: 1', 'Rocket copy: 2']);
});

test('a newer offline edit wins and the other becomes the copy', async () => {
  const id = await createSharedDesign();
  phone.link.isOffline = true;
  await tablet.editDesign(id, 2);
  await phone.editDesign(id, 3);
  await expectBothDevices(['Rocket copy: 2', 'Rocket: 3']);
});

test('a lost reply and a restart make no copy and pay XP once', async ({
  account,
}) => {
  phone.link.shouldDropSaveReply = true;
  const id = await phone.createDesign(1);
  await phone.editDesign(id, 2);
  await phone.start();
  await expectBothDevices(['Rocket: 2']);
  expect(phone.progressEvents.map(event => event.xpAwarded)).toEqual([10, 0]);
  expect((await requestApi('GET', '/me', { account })).xp).toBe(10);
});

test('an edit of a deleted design becomes a copy', async () => {
  const id = await createSharedDesign();
  await tablet.library.deleteDesign(id);
  await tablet.synchronize();
  await phone.editDesign(id, 2);
  await expectBothDevices(['Rocket copy: 2']);
});

test('a rename of a deleted design uploads its scene again', async () => {
  const id = await createSharedDesign();
  await tablet.library.deleteDesign(id);
  await tablet.synchronize();
  await phone.library.renameDesign(id, 'Comet');
  await expectBothDevices(['Comet copy: 1']);
});

test('a delete of a design that has changed since is ignored', async () => {
  const id = await createSharedDesign();
  await tablet.editDesign(id, 2);
  await phone.library.deleteDesign(id);
  await expectBothDevices(['Rocket: 2']);
});

test('a corrupt index costs neither the uploaded nor the unsent version', async () => {
  const id = await createSharedDesign();
  phone.link.isOffline = true;
  await phone.editDesign(id, 2);
  phone.platform.values.forEach((value, key, values) => values.set(key, '{'));
  await phone.start();
  await expectBothDevices(['Rocket copy: 2', 'Rocket: 1']);
});

test.describe('a submission', () => {
  let challenge;
  let designId;

  async function expectSubmission(account, expectedSubmission, expectedXp) {
    const { submission } = await requestApi(
      'GET',
      `/challenges/${challenge.id}`,
      { account },
    );
    expect(submission).toMatchObject(expectedSubmission);
    expect((await requestApi('GET', '/me', { account })).xp).toBe(expectedXp);
    expect(phone.getChallengeView(challenge)).toMatchObject({
      submission: { hasStar: submission.hasStar },
      isSubmissionPending: false,
      submissionFailureMessage: null,
    });
  }

  test.beforeEach(async () => {
    const { today, past } = await fetchChallenges(
      phone.services.client,
      getLocalDate(),
    );
    challenge = [today, ...past].find(({ module }) => module === 'blocker');
    designId = await phone.createDesign(1, 'Bookend', challenge.id);
    await tablet.synchronize();
  });

  test('pays once after a lost reply and a restart', async ({ account }) => {
    expect(tablet.getChallengeView(challenge)).toMatchObject({
      status: 'in_progress',
      designId,
    });
    phone.link.shouldDropSaveReply = true;
    await phone.submitDesign(challenge, designId);
    await phone.start();
    await expectBothDevices(['Bookend: 1']);
    await expectSubmission(
      account,
      { designId, hasStar: true },
      10 + challenge.xpReward,
    );
  });

  test('keeps its version when the design is emptied and deleted offline', async ({
    account,
  }) => {
    phone.link.isOffline = true;
    await phone.editDesign(designId, 2);
    await phone.submitDesign(challenge, designId);
    await phone.editDesign(designId, 0);
    await phone.library.deleteDesign(designId);
    await expectBothDevices([]);
    await expectSubmission(
      account,
      { designId: null },
      10 + challenge.xpReward,
    );
  });

  test('refers to the copy when its save loses a conflict', async ({
    account,
  }) => {
    phone.link.isOffline = true;
    await phone.editDesign(designId, 2);
    await phone.submitDesign(challenge, designId);
    await new Promise(resolve => setTimeout(resolve, 5));
    await tablet.editDesign(designId, 3);
    await expectBothDevices(['Bookend copy: 2', 'Bookend: 3']);
    const copy = phone.services.listDesigns().find(({ id }) => id !== designId);
    await expectSubmission(
      account,
      { designId: copy.id },
      10 + challenge.xpReward,
    );
    expect(phone.getChallengeView(challenge).designId).toBe(copy.id);
  });

  test('gives way to the one that another device sent first', async ({
    account,
  }) => {
    phone.link.isOffline = true;
    await phone.submitDesign(challenge, designId);
    const results = challenge.criteria.map(({ id }) => ({
      criterionId: id,
      isMet: false,
    }));
    await tablet.submitDesign(challenge, designId, { results });
    await expectBothDevices(['Bookend: 1']);
    await expectSubmission(
      account,
      { hasStar: false },
      10 + challenge.xpReward,
    );
  });
});

test('a maze edited offline while another device publishes it becomes a copy', async () => {
  const id = randomUUID();
  const saveMaze = (device, theme) =>
    device.services.mazes.library.saveMaze({
      id,
      title: 'Hedges',
      layout: { ...MAZE_LAYOUT, theme },
    });
  await saveMaze(tablet, 'hedge');
  await tablet.synchronize();
  await phone.synchronize();

  phone.link.isOffline = true;
  await saveMaze(phone, 'space');
  tablet.link.shouldDropSaveReply = true;
  const { library } = tablet.services.mazes;
  const moves = buildSolution(MAZE_LAYOUT, 4000);
  await library.saveTestRun(id, MAZE_LAYOUT, { moves, timeMs: 4000 });
  await library.publishMaze(id, { title: 'Twisty', classId: null });
  await tablet.services.waitUntilIdle();
  await tablet.start();

  for (const device of [tablet, phone, tablet]) {
    Object.assign(device.link, {
      isOffline: false,
      shouldDropSaveReply: false,
    });
    await device.synchronize();
  }
  for (const device of [tablet, phone]) {
    expect(device.services.mazes.listSummaries()).toMatchObject([
      {
        title: 'Hedges copy',
        status: 'draft',
        syncState: 'synced',
        layout: { theme: 'space' },
      },
      {
        title: 'Twisty',
        status: 'published',
        syncState: 'synced',
        layout: { theme: 'hedge' },
      },
    ]);
  }
  expect(tablet.progressEvents).toMatchObject([
    { reason: 'maze', xpAwarded: 30 },
  ]);
});
