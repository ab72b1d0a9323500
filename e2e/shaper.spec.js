import { getXpAtLevel } from '../src/config/levelRewards';
import { expect, grantXp, openAppSignedIn, test } from './support';
import { getButton, getSizeChip, selectOption } from './support/editor';
import { downloadStl, openExportSheet } from './support/export';
import { installCounters, takeCounters } from './support/renderCounters';
import {
  addShape,
  buildNamePlate,
  dragHandle,
  getMeasurement,
  getSwitch,
  startShaperDesign,
  typeMeasurements,
} from './support/shaper';

const SETTLE_TIMEOUT_MS = 500;
const PLATE_VOLUME = 50 * 20 * 3;

async function expectMeasurement(page, label, value) {
  await expect(getMeasurement(page, label)).toHaveAccessibleName(
    `${label}, ${value}`,
  );
}

function expectSizeMm(stl, expectedSizeMm) {
  expect(stl.sizeMm).toEqual(expectedSizeMm.map(size => expect.closeTo(size)));
}

test('at level 1 a name keyring gets a torus loop, and exports to size', async ({
  page,
  account,
}) => {
  await page.addInitScript(installCounters);
  await openAppSignedIn(page, account);
  await startShaperDesign(page);
  await buildNamePlate(page);
  await addShape(page, 'torus');
  await typeMeasurements(page, 'Size', {
    Width: '14',
    Depth: '14',
    Height: '3',
  });
  await typeMeasurements(page, 'Move', { Across: '-30', Forward: '0' });

  await dragHandle(page, 'y', { x: 0, y: -40 });
  await expect(getMeasurement(page, 'Up')).toHaveAccessibleName(
    /^Up, [1-9]\d* mm$/,
  );
  await getButton(page, 'Undo').tap();
  await expectMeasurement(page, 'Up', '0 mm');
  await expectMeasurement(page, 'Across', '-30 mm');
  await expect(getSizeChip(page).last()).toHaveText('62 × 20 × 5 mm');

  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  await takeCounters(page);
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  expect((await takeCounters(page)).frameCount).toBe(0);

  await selectOption(page, 'Tools');
  await getButton(page, 'Hole, locked until level 6').tap();
  await expect(page.getByText('Unlocks at level 6')).toBeVisible();

  await openExportSheet(page);
  const stl = await downloadStl(page);
  expect(stl.defects).toEqual([]);
  expectSizeMm(stl, [62, 20, 5]);
  expect(stl.volume).toBeGreaterThan(PLATE_VOLUME + 300);
});

test('at level 6 a name keyring gets a hole, and its export lacks that volume', async ({
  page,
  account,
}) => {
  await grantXp(account, getXpAtLevel(6), { isCelebrated: true });
  await openAppSignedIn(page, account);
  await startShaperDesign(page);
  await buildNamePlate(page);
  await openExportSheet(page);
  const plainStl = await downloadStl(page);
  await getButton(page, 'Close').tap();

  await addShape(page, 'cylinder');
  await typeMeasurements(page, 'Size', { Width: '5', Depth: '5' });
  await typeMeasurements(page, 'Move', { Across: '-21', Forward: '0' });
  await selectOption(page, 'Tools');
  await getSwitch(page, 'Hole').tap();
  await getSwitch(page, 'Pick more shapes').tap();
  await getSwitch(page, 'All').tap();
  await getButton(page, 'Group').tap();
  await expect(getButton(page, 'Split')).toBeVisible();

  await openExportSheet(page);
  const stl = await downloadStl(page);
  expect(stl.defects).toEqual([]);
  expectSizeMm(stl, [50, 20, 5]);
  const holeVolume = Math.PI * 2.5 ** 2 * 3;
  expect((plainStl.volume - stl.volume) / holeVolume).toBeCloseTo(1, 1);
});
