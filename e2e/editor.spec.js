import {
  dragFinger,
  dragTwoFingers,
  expect,
  getPoint,
  openAppSignedIn,
  pinchFingers,
  tapPoint,
  test,
} from './support';
import {
  closeEditor,
  createCellLocator,
  drawStroke,
  expectView,
  getButton,
  getRestingRelease,
  getSaveStatus,
  getSizeChip,
  getViewCube,
  LEVEL_8_ACCOUNT,
  openDesign,
  placeBlocks,
  selectOption,
  startNewDesign,
  tapCubeFace,
} from './support/editor';
import { installCounters, takeCounters } from './support/renderCounters';

const SETTLE_TIMEOUT_MS = 1000;

/** Draws a fixed line on the screen, and returns the size of the result after undoing it. */
async function measureScreenStroke(page) {
  const { x, y } = await getPoint(page.getByTestId('editor-work-area'));
  await dragFinger(
    page,
    { x: x - 60, y },
    { x: x + 80, y },
    getRestingRelease(page),
  );
  const size = await getSizeChip(page).textContent();
  await getButton(page, 'Undo').tap();
  await expect(getSizeChip(page)).toBeHidden();
  return size.match(/\d+/g).map(Number);
}

test('a stroke is one undo step, and Remove takes a block away', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await drawStroke(page, [29, 0, 32], [34, 0, 32]);
  await expect(getSizeChip(page)).toHaveText('6 × 1 × 1 mm');

  await getButton(page, 'Undo').tap();
  await expect(getSizeChip(page)).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await getButton(page, 'Redo').tap();

  await selectOption(page, 'Remove');
  await placeBlocks(page, [[34, 1, 32]]);
  await expect(getSizeChip(page)).toHaveText('5 × 1 × 1 mm');
});

test('two fingers zoom and orbit, and build nothing', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await tapCubeFace(page, 'top');
  await expectView(page, 'Top view');
  const [initialWidth] = await measureScreenStroke(page);
  const { x, y } = await getPoint(page.getByTestId('editor-work-area'));

  await pinchFingers(page, { x, y }, 80, 200);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await expectView(page, 'Top view');
  const [zoomedWidth] = await measureScreenStroke(page);
  expect(zoomedWidth).toBeLessThan(initialWidth);

  await dragTwoFingers(
    page,
    [
      { x: x - 60, y },
      { x: x + 60, y },
    ],
    [
      { x: x - 40, y: y - 45 },
      { x: x + 40, y: y + 45 },
    ],
  );
  await expectView(page, 'Angled view');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('two fingers pan the plate away, and the frame button brings it back', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  const { x, y } = await getPoint(page.getByTestId('editor-work-area'));
  await dragTwoFingers(
    page,
    [
      { x: x - 50, y },
      { x: x + 50, y },
    ],
    [
      { x: x - 50, y: y + 220 },
      { x: x + 50, y: y + 220 },
    ],
    getRestingRelease(page),
  );
  await placeBlocks(page, [[32, 0, 32]]);
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await getButton(page, 'Show the whole model').tap();
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  await drawStroke(page, [30, 0, 32], [33, 0, 32]);
  await expect(getSizeChip(page)).toHaveText('4 × 1 × 1 mm');
});

test('from a face-on view, the cube reaches the other faces and can be dragged', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await tapCubeFace(page, 'front');
  await expectView(page, 'Front view');
  await tapPoint(page, await getPoint(getViewCube(page), { xFraction: 0.2 }));
  await expectView(page, 'Left view');

  const center = await getPoint(getViewCube(page));
  await dragFinger(page, center, { x: center.x - 40, y: center.y + 30 });
  await expectView(page, 'Angled view');
});

test('an idle editor renders no frame, and orbiting causes no React commit', async ({
  page,
  account,
}) => {
  await page.addInitScript(installCounters);
  await openAppSignedIn(page, account);
  await startNewDesign(page);
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  expect((await takeCounters(page)).commitCount).toBeGreaterThan(0);

  await dragFinger(
    page,
    { x: 40, y: 170 },
    { x: 200, y: 200 },
    { stepCount: 20 },
  );
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  const orbitCounters = await takeCounters(page);
  expect(orbitCounters.frameCount).toBeGreaterThan(5);
  expect(orbitCounters.commitCount).toBe(0);

  await page.waitForTimeout(2 * SETTLE_TIMEOUT_MS);
  expect(await takeCounters(page)).toEqual({ frameCount: 0, commitCount: 0 });
});

test('an autosaved design survives a restart', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await drawStroke(page, [30, 0, 32], [33, 0, 32]);
  await expect(getSaveStatus(page)).toHaveText('Saved on device');

  await page.reload();

  await openDesign(page, 'My design 1');
  await expect(getSizeChip(page)).toHaveText('4 × 1 × 1 mm');
});

test('closing keeps a renamed design and discards an untouched one', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await closeEditor(page);
  await expect(page.getByTestId('design-card')).toHaveCount(0);

  await startNewDesign(page);
  await page.getByRole('button', { name: /^Rename My design 1/ }).tap();
  await page.getByRole('textbox', { name: 'Design name' }).fill('Tugboat');
  await getButton(page, 'Save name').tap();
  await expect(getButton(page, 'Save name')).toBeHidden();
  await placeBlocks(page, [[32, 0, 32]]);
  await closeEditor(page);

  await openDesign(page, 'Tugboat');
  await expect(getSizeChip(page)).toHaveText('1 × 1 × 1 mm');
});

test('at level 8, Box fills a mirrored box in two drags', async ({ page }) => {
  await openAppSignedIn(page, LEVEL_8_ACCOUNT);
  await startNewDesign(page);
  await page.getByRole('switch', { name: 'Mirror' }).tap();
  await selectOption(page, 'Box');

  await drawStroke(page, [33, 0, 31], [34, 0, 33]);
  await expect(getSizeChip(page)).toHaveText('6 × 3 × 1 mm');
  await expect(page.getByText('Now drag it up!')).toBeVisible();

  const getCellPoint = await createCellLocator(page);
  await dragFinger(page, getCellPoint([34, 1, 32]), getCellPoint([34, 4, 32]));
  await expect(getSizeChip(page)).toHaveText('6 × 3 × 4 mm');
});
