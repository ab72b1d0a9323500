import { expect } from '@playwright/test';

import seededAccounts from '../../dev/seed/accounts.json';
import { CUBE_EDGE } from '../../src/components/viewport/viewCubeStyle';
import {
  framePose,
  projectPoint,
  THREE_QUARTER_ANGLES,
} from '../../src/modeling/camera/orbitCamera';
import { FACE_NAMES, projectFace } from '../../src/modeling/camera/viewCube';
import { getFramingBounds } from '../../src/screens/EditorScreen/blocker/blockerCamera';
import { getCardLayout } from '../../src/screens/EditorScreen/challenge/cardLayout';
import { getButton } from './screens';
import { dragFinger, getPoint, tapPoint } from './touch';

export { getButton };

const FLING_TIMEOUT_MS = 150;
const SHEET_TIMEOUT_MS = 300;
const CUBE_HALF_EDGE = CUBE_EDGE / 2;

/** The seeded maker who has every tool and owns the sample designs. */
export const LEVEL_8_ACCOUNT = seededAccounts.find(
  account => account.ownsSampleDesigns,
);

/** Ten floor cells `[x, y, z]` that form one piece, ordered so that none hides a later one. */
export const TEN_CELLS = [31, 32].flatMap(z =>
  [29, 30, 31, 32, 33].map(x => [x, 0, z]),
);

/** Chromium drops the tap that follows a fling, so a finger rests before it lifts. */
export function getRestingRelease(page) {
  return { beforeRelease: () => page.waitForTimeout(FLING_TIMEOUT_MS) };
}

export function getViewCube(page) {
  return page.getByLabel('View cube', { exact: true });
}

/** Waits until the view cube names the view, such as "Top view" or "Angled view". */
export async function expectView(page, viewName) {
  await expect(getViewCube(page)).toHaveAttribute('aria-valuetext', viewName);
}

export function getSaveStatus(page) {
  return page.getByTestId('save-status');
}

/** The size chip, which reads "width × depth × height mm". */
export function getSizeChip(page) {
  return page.getByTestId('editor-work-area').getByText(/ mm$/);
}

/** Waits for the editor, and skips the first-use guide if it is shown. */
export async function waitForEditor(page, { shouldSkipGuide = true } = {}) {
  await page.getByTestId('editor-viewport').locator('canvas').waitFor();
  if (shouldSkipGuide && (await getButton(page, 'Skip').isVisible())) {
    await getButton(page, 'Skip').tap();
    await expect(getButton(page, 'Skip')).toBeHidden();
  }
}

/** Waits out a sheet's slide. On a busy machine, Playwright takes a skipped frame for its end. */
export async function waitForSheet(page) {
  await getButton(page, 'Close').waitFor();
  await page.waitForTimeout(SHEET_TIMEOUT_MS);
}

export async function openWorkshop(page) {
  await page.getByRole('tab', { name: 'Workshop' }).tap();
}

/** Starts a design from any tab. Takes `moduleName`, and `waitForEditor`'s options. */
export async function startNewDesign(
  page,
  { moduleName = 'Blocker', ...options } = {},
) {
  await openWorkshop(page);
  await page
    .getByRole('button', { name: /^(Start building|New design)$/ })
    .first()
    .tap();
  await waitForSheet(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: moduleName, exact: true })
    .tap();
  await waitForEditor(page, options);
}

/** Opens a design by its title, from any tab. */
export async function openDesign(page, title) {
  await openWorkshop(page);
  await getButton(page, `Open ${title}`).tap();
  await waitForEditor(page);
}

/**
 * Returns a function from a cell to the page point at the centre of its lower face.
 * It holds for the view in which a new design opens, until the camera moves.
 */
export async function createCellLocator(page) {
  const viewport = await page.getByTestId('editor-viewport').boundingBox();
  const workArea = await page.getByTestId('editor-work-area').boundingBox();
  const top = workArea.y - viewport.y;
  const hasGoalsCard = await page.getByTestId('goals-card').isVisible();
  const insets = {
    top: top + (hasGoalsCard ? getCardLayout(viewport).framingInset : 0),
    bottom: viewport.height - top - workArea.height,
  };
  const bounds = getFramingBounds({ getBounds: () => null });
  const pose = framePose(THREE_QUARTER_ANGLES, viewport, insets, bounds);
  return ([x, y, z]) => {
    const point = projectPoint(pose, viewport, [x + 0.5, y, z + 0.5]);
    return { x: viewport.x + point.x, y: viewport.y + point.y };
  };
}

/**
 * Taps the lower face of each cell in a new design, which places a block there. Each cell must be
 * on the floor (x and z in 28..35) or on a block, with nothing in front of it: go from low z and
 * low x to high, and from the floor up. To tap a block's top, name the cell above it.
 */
export async function placeBlocks(page, cells = TEN_CELLS) {
  const getCellPoint = await createCellLocator(page);
  for (const cell of cells) {
    await tapPoint(page, getCellPoint(cell));
  }
}

/** Drags between the lower faces of two cells. Takes `dragFinger`'s options. */
export async function drawStroke(
  page,
  fromCell,
  toCell,
  options = getRestingRelease(page),
) {
  const getCellPoint = await createCellLocator(page);
  await dragFinger(page, getCellPoint(fromCell), getCellPoint(toCell), options);
}

/** Selects a tool ("Remove") or a colour ("Sky blue") by its name. */
export async function selectOption(page, name) {
  const option = page.getByRole('radio', { name, exact: true });
  await option.tap();
  await expect(option).toBeChecked();
}

export async function saveDesign(page) {
  await getButton(page, 'Save').tap();
  await expect(getSaveStatus(page)).toHaveText(/^Saved/);
}

export async function closeEditor(page) {
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('editor-viewport')).toBeHidden();
}

/** Taps 'top', 'front' or 'right' on the view cube, from the initial three-quarter view. */
export async function tapCubeFace(page, faceName) {
  expect(FACE_NAMES).toContain(faceName);
  const center = await getPoint(getViewCube(page));
  const [x, y] = projectFace(faceName, THREE_QUARTER_ANGLES).matrix.slice(4);
  await tapPoint(page, {
    x: center.x + x * CUBE_HALF_EDGE,
    y: center.y + y * CUBE_HALF_EDGE,
  });
}
