import {
  createAccount,
  createUniqueWord,
  expect,
  getButton,
  getField,
  openAppSignedIn,
  selectTab,
  test,
} from '../support';
import { makeFriends } from '../support/friends';
import { openMazeChallenge, openNewMaze, runMaze } from '../support/mazeRun';
import { createPublishedMaze } from '../support/mazes';

test('a friend beats a 30 s maze challenge, and the leaderboard lists both times', async ({
  page,
  openDevice,
}) => {
  const sender = await createAccount({ displayName: 'Sunny Fox' });
  const friend = await createAccount({ displayName: 'Calm Tiger' });
  await makeFriends(sender, friend);
  const { title, layout } = await createPublishedMaze(sender, {
    title: `Garden ${createUniqueWord()}`,
  });

  await openAppSignedIn(page, sender);
  await openNewMaze(page, title);
  await getButton(page, 'Run!').tap();
  await runMaze(page, layout);
  await expect(
    page.getByRole('heading', { name: 'New personal best!' }),
  ).toBeVisible();
  await getButton(page, 'Send to a friend').tap();
  await getField(page, 'Time to beat').fill('30');
  await getButton(page, 'Send challenge').tap();
  await expect(getField(page, 'Time to beat')).toHaveCount(0);

  const friendPage = await openDevice(friend);
  await openMazeChallenge(friendPage, title);
  await expect(friendPage.getByText('Can you beat 0:30.0?')).toBeVisible();
  await getButton(friendPage, 'Run!').tap();
  await runMaze(friendPage, layout);

  await expect(
    friendPage.getByRole('heading', { name: 'Challenge beaten!' }),
  ).toBeVisible();
  const rows = friendPage.getByTestId('leaderboard').getByRole('listitem');
  await expect(rows).toHaveCount(2);
  for (const name of ['Sunny Fox', 'You']) {
    await expect(rows.filter({ hasText: name })).toContainText(
      /0:[0-2]\d\.\d\d/,
    );
  }
  await getButton(page, 'Back').tap();
  await selectTab(page, 'Friends’ Challenges');
  await expect(page.getByText('Calm Tiger beat you').first()).toBeVisible();
});
