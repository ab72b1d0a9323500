import { randomUUID } from 'node:crypto';

import { generateMaze } from '../../src/maze/generator';
import {
  API_URL,
  captureAllSizes,
  captureScreenshot,
  expect,
  getButton,
  getField,
  getPoint,
  goOffline,
  goOnline,
  holdThenFailRequests,
  openAppSignedIn,
  pinchFingers,
  requestApi,
  test,
} from '../support';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import {
  dragCells,
  getBoard,
  openMyGames,
  selectMazeTool,
  startFirstMaze,
} from '../support/mazeBuilder';
import { runMaze } from '../support/mazeRun';
import {
  createMazeDraft,
  createPublishedMaze,
  MAZE_LAYOUT,
} from '../support/mazes';
import { refuseRequests } from '../support/screenshots';
import { closeSheet } from '../support/teaching';

const SMALL_PHONE = { width: 360, height: 640 };

const selectRadio = (page, name) =>
  page.getByRole('radio', { name, exact: true }).tap();

test('maze builder: drawing', async ({ signedInPage: page }) => {
  const capture = state => captureScreenshot(page, 'maze-builder', state);
  await openMyGames(page);
  await getButton(page, 'Build a maze').waitFor();
  await captureScreenshot(page, 'my-games', 'empty');
  await startFirstMaze(page);
  await capture('new');

  await selectMazeTool(page, 'Coin');
  await dragCells(page, [7, 1], [7, 2]);
  await dragCells(page, [1, 1], [3, 1]);
  await selectMazeTool(page, 'Wall');
  await dragCells(page, [0, 6], [6, 6]);
  await dragCells(page, [2, 2], [2, 4]);
  await dragCells(page, [5, 0], [5, 3]);
  await dragCells(page, [5, 3], [8, 3], {
    beforeRelease: () => capture('blocked'),
  });
  await page.setViewportSize(SMALL_PHONE);
  await getButton(page, 'Publish').tap();
  await capture('no-path');
  await getButton(page, 'Keep building').tap();

  await getButton(page, 'Size').tap();
  await selectRadio(page, 'Small');
  await capture('size');
  await selectRadio(page, 'Huge');
  await getButton(page, 'Use this size').tap();
  await getButton(page, 'Surprise me').tap();
  await getButton(page, 'Look').tap();
  await capture('theme');
  await selectRadio(page, 'Castle');
  await expect(page.getByText('Now make it your own!')).toHaveCount(0);
  await capture('largest');
  await getButton(page, 'Zoom in').waitFor();
  await pinchFingers(page, await getPoint(getBoard(page)), 60, 180);
  await expect(getButton(page, 'Zoom in')).toHaveCount(0);
  await capture('zoomed');
});

test('maze builder: publishing', async ({ page, account }) => {
  test.slow();
  const capture = state => captureScreenshot(page, 'maze-builder', state);
  await createMazeDraft(account, { title: 'Rainy day' });
  await createMazeDraft(account);
  await createMazeDraft(account, {
    title: 'Lost in the rings of Saturn, part two',
    layout: generateMaze({ width: 11, height: 13, theme: 'space' }),
  });
  await openAppSignedIn(page, account);
  await openMyGames(page);
  await getButton(page, 'Open Lost in the rings of Saturn, part two').tap();
  await captureAllSizes(page, 'maze-builder', 'space');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Open Twisty Garden').tap();
  await getButton(page, 'Publish').tap();
  await capture('test-run');
  await getButton(page, 'Start test run').tap();
  await runMaze(page, MAZE_LAYOUT);
  await getButton(page, 'I promise').waitFor();
  await capture('rules');
  await getButton(page, 'I promise').tap();
  await capture('form');
  await getField(page, 'Title').fill('Call 07700 900123');
  await getButton(page, 'Publish maze').tap();
  await page.getByText('Please change some words').waitFor();
  await capture('title-refused');
  await getField(page, 'Title').fill('Twisty Garden');
  await getButton(page, 'Publish maze').tap();
  await page.getByText('+30 XP').first().waitFor();
  await capture('published');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Open Rainy day').tap();
  await getButton(page, 'Try your maze').tap();
  await runMaze(page, MAZE_LAYOUT);
  await goOffline(page);
  await getButton(page, 'Publish').tap();
  await getButton(page, 'Publish maze').tap();
  await page.getByText('Ready to publish!').waitFor();
  await capture('queued');
  await getButton(page, 'Done').tap();
  await captureScreenshot(page, 'my-games', 'offline');
});

test('maze builder: my games', async ({ page, account }) => {
  const capture = state => captureScreenshot(page, 'my-games', state);
  const changesUrl = `${API_URL}/mazes/changes*`;
  const statesByTitle = {
    'Secret tunnels': { status: 'removed' },
    'Dragon keep': { status: 'hidden' },
    'Moon base': { playCount: 24, ratingAverage: 4.5 },
  };
  const themes = ['hedge', 'castle', 'space'];
  for (const [index, title] of Object.keys(statesByTitle).entries()) {
    const sideLength = 7 + 4 * index;
    const layout = generateMaze({
      width: sideLength,
      height: sideLength,
      theme: themes[index],
    });
    await createPublishedMaze(account, { title, layout });
  }
  await createMazeDraft(account);

  const failRequests = await holdThenFailRequests(page, changesUrl);
  await openAppSignedIn(page, account);
  await openMyGames(page);
  await capture('loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await capture('error');

  await page.route(changesUrl, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.mazes.forEach(maze => Object.assign(maze, statesByTitle[maze.title]));
    await route.fulfill({ response, json });
  });
  await getButton(page, 'Options for Moon base').waitFor({ timeout: 30_000 });
  await captureAllSizes(page, 'my-games', 'list');

  for (const [title, state] of [
    ['Twisty Garden', 'options-draft'],
    ['Dragon keep', 'hidden-by-teacher'],
    ['Secret tunnels', 'removed'],
  ]) {
    await getButton(page, `Options for ${title}`).dispatchEvent('click');
    await capture(state);
    await getButton(page, 'Close').tap();
    await expect(getButton(page, 'Close')).toHaveCount(0);
  }
  await getButton(page, 'Options for Moon base').tap();
  await capture('options-published');
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Keep it').waitFor();
  await capture('delete');
});

test('maze builder: class audience and no class', async ({ page }) => {
  const capture = state => captureScreenshot(page, 'maze-builder', state);
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  await createMazeDraft(student, { title: 'Rainy day' });
  await createMazeDraft(student);
  await openAppAsStudent(page, student);
  await openMyGames(page);
  await getButton(page, 'Open Twisty Garden').tap();
  await getButton(page, 'Publish').tap();
  await getButton(page, 'Start test run').tap();
  await runMaze(page, MAZE_LAYOUT);
  await getButton(page, 'I promise').waitFor();
  await capture('class-rules');
  await getButton(page, 'I promise').tap();
  await captureAllSizes(page, 'maze-builder', 'class-form');
  await getButton(page, 'Publish maze').tap();
  await page.getByText('Your class can run it now.').waitFor();
  await capture('class-published');
  await getButton(page, 'Done').tap();

  const studentRoute = `/classes/${schoolClass.id}/students/${student.user.id}`;
  await requestApi('DELETE', studentRoute, { account: teacher });
  await getButton(page, 'Open Rainy day').tap();
  await getButton(page, 'Publish').tap();
  await page.getByText('Join a class to share').waitFor();
  await capture('no-class');
});

test('maze builder: not found, hidden and a refused upload', async ({
  page,
  account,
}) => {
  const capture = state => captureScreenshot(page, 'maze-builder', state);
  await createPublishedMaze(account, { title: 'Moon base' });
  await createMazeDraft(account);
  const deletedMaze = await createMazeDraft(account, { title: 'Rainy day' });
  await openAppSignedIn(page, account);
  await openMyGames(page);
  await getButton(page, 'Options for Rainy day').tap();
  const query = new URLSearchParams({
    mutationId: randomUUID(),
    baseRevision: deletedMaze.revision,
  });
  await goOffline(page);
  await requestApi('DELETE', `/mazes/${deletedMaze.id}?${query}`, { account });
  // The reconnect starts a pull.
  await goOnline(page);
  await expect(page.getByTestId('own-maze-card')).toHaveCount(2);
  await getButton(page, 'Keep building').tap();
  await page.getByText('This maze has gone').waitFor();
  await capture('not-found');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Options for Moon base').tap();
  await getButton(page, 'Hide').tap();
  await page.getByText('Hidden', { exact: true }).waitFor();
  await getButton(page, 'Options for Moon base').tap();
  await captureScreenshot(page, 'my-games', 'hidden-by-owner');
  await closeSheet(page);

  await refuseRequests(page, /\/mazes\/[0-9a-f-]{36}$/, {
    code: 'maze_limit_reached',
    message: 'My Games is full. Delete a maze first.',
  });
  await getButton(page, 'Options for Twisty Garden').tap();
  await getButton(page, 'Duplicate').tap();
  await page.getByText('Retry upload').waitFor();
  await captureAllSizes(page, 'my-games', 'retry');
});

test('maze builder: a save failure', async ({ signedInPage: page }) => {
  const capture = state => captureScreenshot(page, 'maze-builder', state);
  await openMyGames(page);
  await startFirstMaze(page);
  // The preview stores maze records in localStorage.
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage quota exceeded', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Surprise me').tap();
  await getButton(page, 'Publish').tap();
  await page.getByText("Your maze couldn't be saved").waitFor();
  await capture('save-failure');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Leave without saving').waitFor();
  await capture('leave-unsaved');
});
