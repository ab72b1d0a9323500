import { createScene } from '../../dev/modeling/sampleGrids';
import rocketScene from '../../dev/seed/designs/moon-rocket.json';
import { decodeVoxelRuns } from '../../src/modeling/voxel/voxelRuns';
import { captureScreenshot, expect, test } from '../support';
import { getButton, startNewDesign } from '../support/editor';
import {
  downloadStl,
  dragSizeSlider,
  getSizeField,
  openExportSheet,
  openExportSheetForScene,
} from '../support/export';

/** The rocket, with two stars floating beside it. */
function createLoosePartsScene() {
  const grid = decodeVoxelRuns(rocketScene.voxelRuns);
  const { min, max } = grid.getBounds();
  const centers = [
    [min[0] - 3, max[1] - 5, max[2]],
    [max[0] + 3, max[1] - 10, min[2]],
  ];
  for (const [x, y, z] of centers) {
    for (const offset of [-1, 0, 1]) {
      grid.setVoxel(x + offset, y, z, 7);
      grid.setVoxel(x, y + offset, z, 7);
    }
  }
  return createScene(grid, 2);
}

/** Replaces a browser API that the preview's platform calls with one that throws `code`. */
function failBrowserCall(page, className, methodName, code) {
  return page.evaluate(
    args => {
      window[args.className].prototype[args.methodName] = () => {
        throw Object.assign(new Error(args.code), { code: args.code });
      };
    },
    { className, methodName, code },
  );
}

test('sizes', async ({ page, account }) => {
  await openExportSheetForScene(page, account, 'Moon rocket', {
    ...rocketScene,
    exportScale: 3,
  });
  await captureScreenshot(page, 'export', 'ready');

  await dragSizeSlider(page, 0.6, 1);
  await captureScreenshot(page, 'export', 'too-large');

  await getSizeField(page).fill('2');
  await captureScreenshot(page, 'export', 'too-small');

  await getSizeField(page).fill('huge');
  await getSizeField(page).press('Enter');
  await captureScreenshot(page, 'export', 'invalid-size');
});

test('outcomes', async ({ page, account }) => {
  await openExportSheetForScene(page, account, 'Moon rocket', {
    ...rocketScene,
    exportScale: 3,
  });
  await downloadStl(page);
  await captureScreenshot(page, 'export', 'shared');

  await failBrowserCall(
    page,
    'HTMLAnchorElement',
    'click',
    'permission_denied',
  );
  await getButton(page, 'Share again').tap();
  await expect(page.getByText("isn't allowed to save there")).toBeVisible();
  await captureScreenshot(page, 'export', 'permission-denied');

  await failBrowserCall(page, 'IDBObjectStore', 'put', 'ENOSPC');
  await getSizeField(page).fill('60');
  await getButton(page, 'Export STL').tap();
  await expect(page.getByText('This device may be full')).toBeVisible();
  await captureScreenshot(page, 'export', 'disk-full');
});

test('progress', async ({ page, account }) => {
  await openExportSheetForScene(page, account, 'Moon rocket', {
    ...rocketScene,
    exportScale: 3,
  });
  // The preview's file system then waits forever at the first write of file content.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putUnlessStl(value, key) {
      return key.endsWith('.stl')
        ? new Promise(() => {})
        : put.call(this, value, key);
    };
  });
  await getButton(page, 'Export STL').tap();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreenshot(page, 'export', 'progress');
});

test('loose parts', async ({ page, account }) => {
  await openExportSheetForScene(
    page,
    account,
    'Moon rocket',
    createLoosePartsScene(),
  );
  await captureScreenshot(page, 'export', 'loose-parts');

  await page.setViewportSize({ width: 320, height: 640 });
  await getSizeField(page).fill('999.5');
  await captureScreenshot(page, 'export', 'small-phone');

  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreenshot(page, 'export', 'tablet');
});

test('empty', async ({ signedInPage: page }) => {
  await startNewDesign(page);
  await openExportSheet(page);
  await captureScreenshot(page, 'export', 'empty');
});
