import { generateMaze } from '../../src/maze/generator';
import {
  captureAllSizes,
  captureScreenshot,
  createAccount,
  createModerator,
  createUniqueWord,
  expect,
  getButton,
  goOffline,
  goOnline,
  openAppSignedIn,
  test,
} from '../support';
import { makeFriends, sendMazeChallenge } from '../support/friends';
import { uploadHero } from '../support/hero';
import {
  listSwipes,
  openMazeChallenge,
  openNewMaze,
  runMaze,
  swipeAlong,
  swipeMaze,
  waitForRunStart,
} from '../support/mazeRun';
import { createPublishedMaze, finishMazeRun, rateMaze } from '../support/mazes';
import { holdThenFailRequests, refuseRequests } from '../support/screenshots';
import { closeSheet } from '../support/teaching';

const SCREEN = 'maze-run';
const RESULT_URL = '**/runs/*/result';
const HOUR_MS = 3_600_000;
const FIRST_PERSON_LABEL = "See through your hero's eyes";
const GARDEN_LAYOUT = {
  width: 7,
  height: 9,
  cells: [
    '0010000',
    '0110110',
    '0000010',
    '0111010',
    '0100000',
    '0101101',
    '0001000',
    '1101110',
    '0000000',
  ].join(''),
  start: { x: 2, y: 8 },
  exit: { x: 3, y: 0 },
  coins: [
    { x: 2, y: 7 },
    { x: 2, y: 5 },
    { x: 3, y: 4 },
    { x: 4, y: 3 },
    { x: 0, y: 3 },
    { x: 6, y: 2 },
    { x: 6, y: 8 },
  ],
  theme: 'hedge',
};
const WHEELCHAIR_HERO = {
  partIds: {
    body: 'standard',
    head: 'starry',
    hair: 'plaits',
    outfit: 'labCoat',
    accessories: ['wheelchair'],
  },
  colors: { skin: '#77472C', hair: '#271B2E', outfit: '#F4474F' },
};

async function publishMaze(layout, fields) {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  const title = `Twisty ${createUniqueWord()}`;
  return {
    author,
    maze: await createPublishedMaze(author, { title, layout, ...fields }),
  };
}

function advanceRunClock(page, durationMs) {
  return page.evaluate(offsetMs => {
    const getTime = performance.now.bind(performance);
    performance.now = () => getTime() + offsetMs;
  }, durationMs);
}

async function captureBothViews(page, state) {
  await captureScreenshot(page, SCREEN, `${state}-top-down`);
  await getButton(page, FIRST_PERSON_LABEL).tap();
  await page.waitForTimeout(500);
  await captureScreenshot(page, SCREEN, `${state}-first-person`);
  await getButton(page, 'See from above').tap();
}

test('a challenge, from its start card to the results', async ({
  page,
  account,
}) => {
  test.slow();
  const { author, maze } = await publishMaze(GARDEN_LAYOUT, { timeMs: 80_000 });
  const rival = await createAccount({ displayName: 'Maximiliana Wolf' });
  await finishMazeRun(rival, maze, 6_400);
  await rateMaze(rival, maze, 4);
  await makeFriends(account, author);
  await sendMazeChallenge(author, maze, account, 90_000);
  await openAppSignedIn(page, account);
  await openMazeChallenge(page, maze.title);
  await expect(page.getByText('Maximiliana Wolf').last()).toBeVisible();
  await captureAllSizes(page, SCREEN, 'start');

  await getButton(page, 'Run!').tap();
  await captureScreenshot(page, SCREEN, 'countdown');
  const swipes = listSwipes(GARDEN_LAYOUT);
  await swipeAlong(page, swipes.slice(0, 2));
  await captureBothViews(page, 'hedge');
  await captureAllSizes(page, SCREEN, 'running');
  await getButton(page, 'Stop running').tap();
  await captureScreenshot(page, SCREEN, 'quit');
  await getButton(page, 'Keep running').tap();
  await expect(getButton(page, 'Keep running')).toHaveCount(0);
  await swipeAlong(page, swipes.slice(2, -1));
  await swipeMaze(page, swipes.at(-1).direction);
  await captureScreenshot(page, SCREEN, 'finish');

  await expect(getButton(page, 'Rematch')).toBeVisible();
  await captureAllSizes(page, SCREEN, 'results');
  await page.getByRole('radio', { name: '4 stars' }).tap();
  await page.getByTestId('leaderboard').scrollIntoViewIfNeeded();
  await captureScreenshot(page, SCREEN, 'results-rated');
  await getButton(page, 'Report or block').tap();
  await captureScreenshot(page, SCREEN, 'options');
});

test('the castle and space themes', async ({ page, account }) => {
  let seed = 7;
  const getRandom = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const layouts = [
    generateMaze({ width: 21, height: 21, theme: 'space' }, getRandom),
    { ...GARDEN_LAYOUT, theme: 'castle' },
  ];
  const mazes = [];
  for (const layout of layouts) {
    mazes.push((await publishMaze(layout)).maze);
  }
  await uploadHero(account, 'Racer', WHEELCHAIR_HERO);
  await openAppSignedIn(page, account);

  for (const { title, layout } of mazes) {
    await openNewMaze(page, title);
    await getButton(page, 'Run!').tap();
    await captureScreenshot(page, SCREEN, `${layout.theme}-countdown`);
    await swipeAlong(page, listSwipes(layout).slice(0, 3));
    await captureBothViews(page, layout.theme);
    await page.evaluate(() => {
      const setVisibility = value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      };
      ['hidden', 'visible'].forEach(setVisibility);
    });
    await captureScreenshot(page, SCREEN, 'interrupted');
    await getButton(page, 'Leave the maze').tap();
    await getButton(page, 'Back').tap();
  }
});

test('loading, failure, offline results and removal', async ({ page }) => {
  const { maze } = await publishMaze();
  await openAppSignedIn(page, await createModerator());
  const failRequests = await holdThenFailRequests(page, `**/mazes/${maze.id}`);
  await openNewMaze(page, maze.title);
  await captureScreenshot(page, SCREEN, 'loading');
  failRequests();
  await expect(page.getByText("This maze didn't load")).toBeVisible();
  await captureScreenshot(page, SCREEN, 'error');
  await page.unroute(`**/mazes/${maze.id}`);
  await getButton(page, 'Back').tap();

  await openNewMaze(page, maze.title);
  await expect(page.getByText('0:40.00')).toBeVisible();
  await page.waitForTimeout(500);
  await goOffline(page);
  await captureScreenshot(page, SCREEN, 'start-offline');
  await getButton(page, 'Run!').tap();
  await runMaze(page, maze.layout);
  await captureScreenshot(page, SCREEN, 'results-offline');
  await goOnline(page);
  await expect(page.getByText('New personal best!').first()).toBeVisible();
  await captureScreenshot(page, SCREEN, 'results-personal-best');

  await getButton(page, 'Moderate').tap();
  await captureScreenshot(page, SCREEN, 'moderator-options');
  await getButton(page, 'Remove maze').tap();
  await getButton(page, 'Remove').tap();
  await expect(getButton(page, 'Find another maze')).toBeVisible();
  await captureScreenshot(page, SCREEN, 'unavailable');
});

test('a missed challenge and a rematch', async ({ page, account }) => {
  const { author, maze } = await publishMaze(undefined, { timeMs: 40_000 });
  await makeFriends(account, author);
  await sendMazeChallenge(author, maze, account, 40_000);
  await openAppSignedIn(page, account);
  await openMazeChallenge(page, maze.title);
  await getButton(page, 'Run!').tap();
  await waitForRunStart(page);
  await advanceRunClock(page, 40_000);
  await runMaze(page, maze.layout);
  await getButton(page, 'Rematch').waitFor();
  await captureScreenshot(page, SCREEN, 'results-missed');
  await getButton(page, 'Rematch').tap();
  await getButton(page, 'Send challenge').tap();
  await page.getByText('Challenge sent to Sunny Fox!').waitFor();
  await captureScreenshot(page, SCREEN, 'challenge-sent');
});

test('upload failures, no friends and an expired run', async ({
  page,
  account,
}) => {
  const { maze } = await publishMaze();
  (await holdThenFailRequests(page, '**/leaderboard*'))();
  (await holdThenFailRequests(page, RESULT_URL))();
  await finishMazeRun(account, maze, 52_000);
  await openAppSignedIn(page, account);
  await openNewMaze(page, maze.title);
  await getButton(page, 'Send to a friend').tap();
  await getButton(page, 'Add a friend').waitFor();
  await captureScreenshot(page, 'send-maze', 'no-friends');
  await closeSheet(page);
  await getButton(page, 'Load the times').scrollIntoViewIfNeeded();
  await captureScreenshot(page, SCREEN, 'leaderboard-error');
  await page.unroute('**/leaderboard*');

  await getButton(page, 'Run!').tap();
  await runMaze(page, maze.layout);
  await getButton(page, 'Send my time now').waitFor();
  await captureScreenshot(page, SCREEN, 'results-waiting');
  const message = 'That run is faster than anyone can go. Try again!';
  await refuseRequests(page, RESULT_URL, { code: 'run_too_fast', message });
  await getButton(page, 'Send my time now').dispatchEvent('click');
  await page.getByText(message).waitFor();
  await captureScreenshot(page, SCREEN, 'results-refused');

  await getButton(page, 'Run again').tap();
  await waitForRunStart(page);
  await advanceRunClock(page, HOUR_MS);
  await page.getByText('Time for a breather').waitFor();
  await captureScreenshot(page, SCREEN, 'expired');
});
