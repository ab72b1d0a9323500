import {
  createAccount,
  getButton,
  getField,
  goOffline,
  goOnline,
  openAppSignedIn,
  openProfile,
  test,
} from '../support';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import {
  makeFriends,
  openFriends,
  openGameZone,
  requestFriend,
  sendMazeChallenge,
} from '../support/friends';
import { finishMazeRun, listMazes } from '../support/mazes';
import {
  captureAllSizes,
  captureScreenshot,
  holdThenFailRequests,
} from '../support/screenshots';

const CHALLENGES_TAB = 'Friends’ Challenges';
const MAKER_NAMES = [
  'Sunny Fox',
  'Swift Panda',
  'Wilhelmina Wolfsong',
  'Calm Tiger',
  'Lucky Llama',
];

const selectList = (page, name) => page.getByRole('radio', { name }).tap();

async function seedFriends(account) {
  const [fox, panda, wilhelmina, tiger, llama] = await Promise.all(
    MAKER_NAMES.map(displayName => createAccount({ displayName })),
  );
  for (const friend of [fox, panda, wilhelmina]) {
    await makeFriends(account, friend);
  }
  await requestFriend(tiger, account);
  await requestFriend(account, llama);
  const mazes = await listMazes(account, 'featured');
  for (const [index, sender, recipient, resultMs] of [
    [0, account, fox, null],
    [1, account, panda, 47_300],
    [2, wilhelmina, account, 35_800],
    [3, fox, account, null],
  ]) {
    await finishMazeRun(sender, mazes[index], 41_250);
    await sendMazeChallenge(sender, mazes[index], recipient);
    if (resultMs) {
      await finishMazeRun(recipient, mazes[index], resultMs);
    }
  }
}

test('maze lists and challenges', async ({ page, account }) => {
  await seedFriends(account);
  await openAppSignedIn(page, account);
  await openGameZone(page);
  await page.getByTestId('maze-card').first().waitFor();
  await captureAllSizes(page, 'games', 'featured');
  await selectList(page, 'Hardest');
  await page
    .getByText(/% finish/)
    .first()
    .waitFor();
  await captureScreenshot(page, 'games', 'hardest');
  await openGameZone(page, CHALLENGES_TAB);
  await captureAllSizes(page, 'games', 'challenges');
});

test('sending a maze, and friends', async ({ page, account }) => {
  await seedFriends(account);
  await openAppSignedIn(page, account);
  await openGameZone(page, CHALLENGES_TAB);
  await getButton(page, /^Rematch/)
    .first()
    .tap();
  await getField(page, 'Time to beat').waitFor();
  await captureAllSizes(page, 'send-maze', 'default');
  await getField(page, 'Time to beat').fill('0.5');
  await getButton(page, 'Send challenge').tap();
  await page.getByText(/^Nobody can run/).waitFor();
  await captureScreenshot(page, 'send-maze', 'refused');
  await getButton(page, 'Close').tap();

  await openFriends(page);
  await captureAllSizes(page, 'friends', 'default');
  await getButton(page, 'Remove Sunny Fox').tap();
  await captureScreenshot(page, 'friends', 'confirm-removal');
});

test('friends on the profile, in notifications and offline', async ({
  page,
  account,
}) => {
  await seedFriends(account);
  await openAppSignedIn(page, account);
  await openGameZone(page);
  await page.getByTestId('maze-card').first().waitFor();
  await openProfile(page);
  await captureScreenshot(page, 'profile', 'friends');
  await getButton(page, 'Back').tap();
  await getButton(page, /^Notifications/).tap();
  await page.getByText('Can you beat their time?').first().waitFor();
  await captureScreenshot(page, 'notifications', 'friends');
  await getButton(page, 'Back').tap();

  await goOffline(page);
  await openGameZone(page);
  await captureScreenshot(page, 'games', 'offline');
  await selectList(page, 'Popular');
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'games', 'offline-first-visit');
  await openFriends(page);
  await captureScreenshot(page, 'friends', 'offline');
});

test('loading and errors', async ({ page, account }) => {
  const failRequests = await holdThenFailRequests(
    page,
    /\/(mazes\?|friends$|maze-challenges\?)/,
  );
  await openAppSignedIn(page, account);
  await openGameZone(page);
  await captureScreenshot(page, 'games', 'loading');
  await openFriends(page);
  await captureScreenshot(page, 'friends', 'loading');
  failRequests();
  await page.getByText('We couldn’t load your friends').waitFor();
  await captureScreenshot(page, 'friends', 'error');
  await getButton(page, 'Back').tap();
  await page.getByText('We couldn’t load the mazes').waitFor();
  await captureScreenshot(page, 'games', 'error');
});

test('empty states', async ({ page, account }) => {
  await page.route(/\/mazes\?/, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { mazes: [], nextCursor: null },
    }),
  );
  await openAppSignedIn(page, account);
  await openGameZone(page);
  await selectList(page, 'Hardest');
  await page.getByText(/needs 20 plays/).waitFor();
  await captureAllSizes(page, 'games', 'empty-hardest');
  await openFriends(page);
  await page.getByText('Racing is better together').waitFor();
  await captureScreenshot(page, 'friends', 'empty');
  await getButton(page, 'Add by code').tap();
  await getField(page, 'Your friend’s code').fill('ZZZZ ZZZZ');
  await getButton(page, 'Ask to be friends').tap();
  await page.getByText(/can't find a maker/).waitFor();
  await captureScreenshot(page, 'friends', 'unknown-code');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await openGameZone(page, CHALLENGES_TAB);
  await page.getByText('Who’s the fastest?').waitFor();
  await captureScreenshot(page, 'games', 'empty-challenges');
});

test('an under-13', async ({ page }) => {
  const schoolClass = await createClass(await createTeacher());
  const [student, friend] = await Promise.all(
    Array.from({ length: 6 }, () => joinClass(schoolClass)),
  );
  await makeFriends(student, friend);
  await openAppAsStudent(page, student);
  await openGameZone(page);
  await selectList(page, 'Class');
  await page.getByText('No class mazes yet').waitFor();
  await captureScreenshot(page, 'games', 'empty-class');
  await openFriends(page);
  await captureScreenshot(page, 'friends', 'classmates');
});

test('challenges loading, failed and offline', async ({ page, account }) => {
  const url = /\/maze-challenges\?/;
  await seedFriends(account);
  const failRequests = await holdThenFailRequests(page, url);
  await openAppSignedIn(page, account);
  await openGameZone(page, CHALLENGES_TAB);
  await captureScreenshot(page, 'games', 'challenges-loading');
  failRequests();
  await page.getByText('We couldn’t load your challenges').waitFor();
  await captureScreenshot(page, 'games', 'challenges-error');
  await page.unroute(url);
  await goOffline(page);
  await page.getByText('Connect to the internet to see them.').waitFor();
  await captureScreenshot(page, 'games', 'challenges-offline-first-visit');
  await goOnline(page);
  await getButton(page, /^Race: /).waitFor();
  await goOffline(page);
  await page.getByText('You can race when you’re back online.').waitFor();
  await captureScreenshot(page, 'games', 'challenges-offline');
});
