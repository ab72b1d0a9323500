import { expect } from '@playwright/test';

import { TRANSITION_DURATION_MS } from '../../src/modeling/camera/CameraController';
import {
  getButton,
  getRestingRelease,
  selectOption,
  startNewDesign,
  waitForSheet,
} from './editor';
import { dragFinger, getPoint } from './touch';

const HANDLE_INDICES = { x: 0, y: 1, z: 2, uniform: 3 };

export function startShaperDesign(page, options) {
  return startNewDesign(page, { moduleName: 'Shaper', ...options });
}

export function getSwitch(page, name) {
  return page.getByRole('switch', { name, exact: true });
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** The toolbar button that shows a value, such as "Width, 20 mm". */
export function getMeasurement(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}, `) });
}

export async function addShape(page, type) {
  await selectOption(page, 'Add');
  await getButton(page, `Add ${type}`).tap();
}

export async function addText(page, words) {
  await addShape(page, 'text');
  await waitForSheet(page);
  await getTextbox(page, 'Your words').fill(words);
  await getButton(page, 'Add').tap();
  await expect(getTextbox(page, 'Your words')).toBeHidden();
}

/** Types into the fields of the "Move", "Size" or "Turn" tab, by label. */
export async function typeMeasurements(page, tabName, textsByLabel) {
  const [firstLabel] = Object.keys(textsByLabel);
  await selectOption(page, tabName);
  await getMeasurement(page, firstLabel).tap();
  await waitForSheet(page);
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getTextbox(page, label).fill(text);
  }
  await getButton(page, 'Done').tap();
  await expect(getTextbox(page, firstLabel)).toBeHidden();
}

/** Drags a handle by `offset` points. Takes `dragFinger`'s options. */
export async function dragHandle(
  page,
  handleName,
  offset,
  options = getRestingRelease(page),
) {
  const handle = page.getByTestId(
    `shaper-handle-${HANDLE_INDICES[handleName]}`,
  );
  // Handles follow the camera, which may still be framing the last edit.
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  const from = await getPoint(handle);
  const to = { x: from.x + offset.x, y: from.y + offset.y };
  await dragFinger(page, from, to, options);
}

/** A 50 × 20 × 3 mm plate with a name on it. */
export async function buildNamePlate(page) {
  await addShape(page, 'cube');
  await typeMeasurements(page, 'Size', {
    Width: ' 50 mm',
    Depth: '20',
    Height: '3,0',
  });
  await addText(page, 'Zoë');
}
