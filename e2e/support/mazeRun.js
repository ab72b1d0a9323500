import { expect } from '@playwright/test';

import { DIRECTIONS, getNeighbor } from '../../src/maze/grid';
import { listOpenDirections } from '../../src/maze/run/RunSimulation';
import { findShortestPath } from '../../src/maze/solver';
import { openGameZone } from './friends';

const RUN_TIMEOUT_MS = 20_000;
const SWIPE_LENGTH = 40;

const getSurface = page => page.getByTestId('maze-surface');

export const getRunTimer = page =>
  page.getByRole('textbox', { name: 'Time', exact: true });

export async function waitForRunStart(page) {
  await expect(getRunTimer(page)).toHaveValue(/[1-9]/, {
    timeout: RUN_TIMEOUT_MS,
  });
}

export async function swipeMaze(page, direction) {
  const { width, height } = page.viewportSize();
  const { x, y } = DIRECTIONS[direction];
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(
    width / 2 + x * SWIPE_LENGTH,
    height / 2 + y * SWIPE_LENGTH,
  );
  await page.mouse.up();
}

export function expectHeroAt(page, { x, y }) {
  return expect(getSurface(page)).toHaveAttribute(
    'aria-label',
    new RegExp(`^Row ${y + 1}, column ${x + 1}\\.`),
  );
}

/** Splits the shortest path at each corner and junction, where a swipe ends. */
export function listSwipes(layout) {
  const path = findShortestPath(layout);
  let cell = layout.start;
  return path.flatMap((direction, index) => {
    cell = getNeighbor(cell, direction);
    const isCorridor =
      path[index + 1] === direction &&
      listOpenDirections(layout, cell).length === 2;
    return isCorridor ? [] : [{ direction, endCell: cell }];
  });
}

/** Waits for the countdown, and makes `swipes` in the top-down view. None of them reaches the exit. */
export async function swipeAlong(page, swipes) {
  await waitForRunStart(page);
  for (const { direction, endCell } of swipes) {
    await swipeMaze(page, direction);
    await expectHeroAt(page, endCell);
  }
}

/** Swipes from the start to the exit, and waits until the player has closed. */
export async function runMaze(page, layout) {
  const swipes = listSwipes(layout);
  await swipeAlong(page, swipes.slice(0, -1));
  await swipeMaze(page, swipes.at(-1).direction);
  await expect(getSurface(page)).toHaveCount(0, { timeout: RUN_TIMEOUT_MS });
}

/** Opens a newly published maze's start card, from any tab. */
export async function openNewMaze(page, title) {
  await openGameZone(page);
  await page.getByRole('radio', { name: 'New', exact: true }).tap();
  await page.getByRole('button', { name: `Play ${title} by` }).tap();
}

/** Opens the start card of a challenge that is waiting, from any tab. */
export async function openMazeChallenge(page, title) {
  await openGameZone(page, 'Friends’ Challenges');
  await page.getByRole('button', { name: `Race: ${title}` }).tap();
}
