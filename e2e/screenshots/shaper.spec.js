import {
  createGroup,
  createHole,
  createKeyringNodes,
  createShape,
  createShaperScene,
} from '../../dev/modeling/sampleSolids';
import { getXpAtLevel } from '../../src/config/levelRewards';
import { MAX_NODE_COUNT } from '../../src/modeling/solid/limits';
import {
  captureAllSizes,
  captureScreenshot,
  expect,
  grantXp,
  openAppSignedIn,
  test,
  uploadDesign,
} from '../support';
import { getButton, openDesign, selectOption } from '../support/editor';
import {
  addShape,
  dragHandle,
  getMeasurement,
  getSwitch,
  getTextbox,
  startShaperDesign,
} from '../support/shaper';

const SMALL_PHONE = { width: 360, height: 640 };

function captureState(page, state) {
  return captureScreenshot(page, 'shaper', state);
}

async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await expect(getButton(page, 'Close')).toBeHidden();
}

async function openNodes(page, account, nodes) {
  await uploadDesign(account, 'Keyring', createShaperScene(nodes));
  await openAppSignedIn(page, account);
  await openDesign(page, 'Keyring');
}

test('shaper first use', async ({ signedInPage: page }) => {
  await startShaperDesign(page, { shouldSkipGuide: false });
  await captureState(page, 'guide-move');
  await getButton(page, 'Next').tap();
  await captureState(page, 'guide-resize');
  await getButton(page, 'Next').tap();
  await captureState(page, 'guide-type');
  await getButton(page, "Let's build!").tap();
  await captureState(page, 'empty');
  await selectOption(page, 'Size');
  await captureState(page, 'empty-size');
  for (const type of ['sphere', 'cone', 'torus', 'cube']) {
    await addShape(page, type);
  }
  await captureState(page, 'shapes');
  await selectOption(page, 'Turn');
  await dragHandle(
    page,
    'y',
    { x: 45, y: -5 },
    { beforeRelease: () => captureState(page, 'rotating') },
  );
  await captureState(page, 'rotate');
  await selectOption(page, 'Colour');
  await captureState(page, 'colour');
  await selectOption(page, 'Tools');
  await getButton(page, 'Hole, locked until level 6').tap();
  await captureState(page, 'hole-locked');
});

test('shaper keyring', async ({ page, account }) => {
  await grantXp(account, getXpAtLevel(6), { isCelebrated: true });
  await openNodes(page, account, createKeyringNodes());
  await selectOption(page, 'Size');
  await captureState(page, 'no-selection');
  await page.getByRole('radio', { name: 'Zoë B, shape 3' }).tap();
  await captureAllSizes(page, 'shaper', 'resize');
  await dragHandle(
    page,
    'y',
    { x: 0, y: -14 },
    { beforeRelease: () => captureState(page, 'resizing') },
  );
  await getButton(page, 'Undo').tap();
  await selectOption(page, 'Tools');
  await getSwitch(page, 'Show cut').tap();
  await expect(page.getByText('Cutting holes…')).toBeHidden({ timeout: 20000 });
  await captureState(page, 'show-cut');
  await getSwitch(page, 'Show cut').tap();
  await getSwitch(page, 'Pick more shapes').tap();
  await getSwitch(page, 'All').tap();
  await captureState(page, 'multi-select');
  await getButton(page, 'Group').tap();
  await captureState(page, 'group');
});

test('shaper sheets on a small phone', async ({ page, account }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openNodes(page, account, createKeyringNodes());
  await captureState(page, 'add-small-phone');
  await addShape(page, 'text');
  await getTextbox(page, 'Your words').fill('Zoë ☃');
  await getButton(page, 'Add').tap();
  await captureState(page, 'text-missing-glyph');
  await closeSheet(page);
  await selectOption(page, 'Size');
  await page.getByRole('radio', { name: 'Cube, shape 1' }).tap();
  await getMeasurement(page, 'Width').tap();
  await getTextbox(page, 'Width').fill('0');
  await getButton(page, 'Done').tap();
  await captureState(page, 'size-refused');
  await closeSheet(page);
  await getSwitch(page, 'Pick more shapes').tap();
  await getSwitch(page, 'All').tap();
  await selectOption(page, 'Tools');
  await captureState(page, 'tools-small-phone');
  await getButton(page, 'Align').tap();
  await captureState(page, 'align');
  await closeSheet(page);
  await getButton(page, 'Flip').tap();
  await captureState(page, 'flip');
});

test('shaper hole that removes everything', async ({ page, account }) => {
  await openNodes(page, account, [
    createGroup([
      createShape('sphere', [0, 10, 0], [14, 14, 14]),
      createHole('cube', [0, 10, 0], [20, 20, 20]),
    ]),
  ]);
  await page.getByText(/^The hole takes everything/).waitFor();
  await captureState(page, 'everything-removed');
});

test('shaper at the shape limit, with a long cut', async ({
  page,
  account,
}) => {
  const beads = Array.from({ length: MAX_NODE_COUNT - 1 }, (_, index) =>
    createShape(
      'cylinder',
      [(index % 25) * 8 - 96, 3, Math.floor(index / 25) * 8 - 76],
      [6, 6, 6],
    ),
  );
  const hole = createHole('sphere', [0, 8, 0], [280, 12, 240]);
  await openNodes(page, account, [...beads, hole]);
  await addShape(page, 'cube');
  await captureState(page, 'too-many-shapes');
  await selectOption(page, 'Tools');
  await getSwitch(page, 'Show cut').tap();
  await captureState(page, 'cutting');
});
