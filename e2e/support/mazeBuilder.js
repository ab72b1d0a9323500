import { expect } from '@playwright/test';

import { BoardCamera } from '../../src/maze/editing/BoardCamera';
import { getRestingRelease } from './editor';
import { getButton, selectTab } from './screens';
import { dragFinger } from './touch';

export const getBoard = page => page.getByTestId('maze-board');

export async function openMyGames(page) {
  await selectTab(page, 'Games');
  await page.getByRole('tab', { name: 'My Games' }).tap();
}

/** Opens a blank 9 × 9 maze whose start is at the bottom left and exit at the top right. */
export async function startFirstMaze(page) {
  await getButton(page, 'Build a maze').tap();
  await expect(page.getByText('Exit in 16 steps')).toBeVisible();
}

export const selectMazeTool = (page, name) =>
  page.getByRole('radio', { name, exact: true }).tap();

/** Drags quickly from the centre of one `[x, y]` cell to another, on the framed board. */
export async function dragCells(
  page,
  fromCell,
  toCell,
  { sideLength = 9, ...options } = {},
) {
  const box = await getBoard(page).boundingBox();
  const camera = new BoardCamera();
  camera.setSizes(box, { width: sideLength, height: sideLength });
  const pose = camera.getPose();
  const [from, to] = [fromCell, toCell].map(([x, y]) => ({
    x: box.x + pose.x + (x + 0.5) * pose.cellSize,
    y: box.y + pose.y + (y + 0.5) * pose.cellSize,
  }));
  await dragFinger(page, from, to, {
    stepCount: 2,
    ...getRestingRelease(page),
    ...options,
  });
}
