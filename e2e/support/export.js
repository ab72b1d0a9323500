import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { inspectStl } from '../../dev/modeling/inspectStl';
import { openAppSignedIn } from './app';
import { uploadDesign } from './designs';
import { getButton, openDesign } from './editor';
import { dragFinger, getPoint } from './touch';

export function getSizeField(page) {
  return page.getByRole('textbox', { name: 'Longest side' });
}

export async function openExportSheet(page) {
  await getButton(page, 'Export for print').tap();
  // A trial tap waits until the sheet has stopped sliding.
  await getButton(page, 'Close').tap({ trial: true });
}

export async function closeExportSheet(page) {
  await getButton(page, 'Close').tap();
  await expect(page.getByText('Export for printing')).toBeHidden();
}

/** Gives `account` a design, starts the app, and opens that design's export sheet. */
export async function openExportSheetForScene(page, account, title, scene) {
  await uploadDesign(account, title, scene);
  await openAppSignedIn(page, account);
  await openDesign(page, title);
  await openExportSheet(page);
}

/** Drags the size slider between two fractions of its width. Takes `dragFinger`'s options. */
export async function dragSizeSlider(page, fromFraction, toFraction, options) {
  const slider = page.getByRole('slider', { name: 'Print size' });
  const from = await getPoint(slider, { xFraction: fromFraction });
  const to = await getPoint(slider, { xFraction: toFraction });
  await dragFinger(page, from, to, options);
}

/** Taps the button, and inspects the file that the preview downloads in place of sharing it. */
export async function downloadStl(page, buttonName = 'Export STL') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).tap(),
  ]);
  const { defects, volume, min, max } = inspectStl(
    await readFile(await download.path()),
  );
  const sizeMm = max.map((value, axis) => value - min[axis]);
  return { fileName: download.suggestedFilename(), defects, volume, sizeMm };
}
