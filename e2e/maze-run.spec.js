import {
  createUniqueWord,
  expect,
  getButton,
  openAppSignedIn,
  test,
} from './support';
import {
  expectHeroAt,
  getRunTimer,
  openNewMaze,
  waitForRunStart,
} from './support/mazeRun';
import { createPublishedMaze } from './support/mazes';
import { installCounters, takeCounters } from './support/renderCounters';

const CORRIDOR_LAYOUT = {
  width: 25,
  height: 5,
  cells: '0'.repeat(25) + `${'1'.repeat(24)}0`.repeat(4),
  start: { x: 0, y: 0 },
  exit: { x: 24, y: 4 },
  coins: [],
  theme: 'hedge',
};

async function holdButton(page, name) {
  await getButton(page, name).hover();
  await page.mouse.down();
}

test('a held arrow runs with no React commit, and first person turns relatively', async ({
  page,
  account,
}) => {
  const title = `Corridor ${createUniqueWord()}`;
  await createPublishedMaze(account, { title, layout: CORRIDOR_LAYOUT });
  await page.addInitScript(installCounters);
  await openAppSignedIn(page, account);
  await openNewMaze(page, title);
  await getButton(page, 'Run!').tap();
  await waitForRunStart(page);

  await holdButton(page, 'Go right');
  await expect(page.getByTestId('maze-surface')).toHaveAttribute(
    'aria-label',
    'Running',
  );
  await page.waitForTimeout(1500);
  const initialTime = await getRunTimer(page).inputValue();
  await takeCounters(page);
  await page.waitForTimeout(1500);
  const { frameCount, commitCount } = await takeCounters(page);
  expect(frameCount).toBeGreaterThan(2);
  expect(commitCount).toBe(0);
  await expect(getRunTimer(page)).not.toHaveValue(initialTime);
  await expectHeroAt(page, { x: 24, y: 0 });
  await page.mouse.up();

  await getButton(page, "See through your hero's eyes").tap();
  await getButton(page, 'Turn right').tap();
  await holdButton(page, 'Go forward');
  await expect(getButton(page, 'Run again')).toBeVisible();
});
