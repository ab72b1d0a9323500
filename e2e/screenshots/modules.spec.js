import {
  createHole,
  createKeyringNodes,
  createMugNodes,
  createShape,
  createShaperScene,
} from '../../dev/modeling/sampleSolids';
import { createEmptyScene } from '../../src/modeling/scene';
import {
  captureScreenshot,
  createUniqueWord,
  expect,
  getButton,
  openAppSignedIn,
  selectDesignOption,
  selectTab,
  test,
  uploadDesign,
} from '../support';
import { openExportSheetForScene } from '../support/export';
import { publishDesign } from '../support/gallery';
import { openSharedDesign } from '../support/sharedDesign';
import { acceptRules, submitShareForm } from '../support/sharing';

const SCENES_BY_TITLE = {
  Mug: createShaperScene(createMugNodes()),
  Keyring: createShaperScene(createKeyringNodes()),
  Explorer: createEmptyScene('character'),
};

for (const [title, state] of [
  ['Keyring', 'shaper'],
  ['Explorer', 'character'],
]) {
  test(`sharing a ${state} design`, async ({ page, account }) => {
    for (const [sceneTitle, scene] of Object.entries(SCENES_BY_TITLE)) {
      await uploadDesign(account, sceneTitle, scene);
    }
    await openAppSignedIn(page, account);
    await selectTab(page, 'Workshop');
    await expect(page.getByTestId('design-thumbnail')).toHaveCount(3);
    await captureScreenshot(page, 'workshop', 'all-modules');
    await getButton(page, 'New design').tap();
    await captureScreenshot(page, 'workshop', 'module-picker');
    await getButton(page, 'Close').tap();

    await selectDesignOption(page, title, 'Share');
    await acceptRules(page);
    await captureScreenshot(page, 'share', state);
    await submitShareForm(page, title);
    await getButton(page, 'See in Gallery').tap();
    await page.getByTestId('design-viewer').waitFor();
    await captureScreenshot(page, 'shared-design', state);
  });
}

test('exporting a design whose hole removes everything', async ({
  page,
  account,
}) => {
  const scene = createShaperScene([
    createShape('cube', [0, 10, 0], [20, 20, 20]),
    createHole('cube', [0, 10, 0], [30, 30, 30]),
  ]);
  await openExportSheetForScene(page, account, 'Gone', scene);
  await page.getByText(/holes cut everything away/).waitFor();
  await captureScreenshot(page, 'export', 'holes-remove-everything');
});

test('a shared design past the display limits', async ({ page, account }) => {
  const title = `Cheese ${createUniqueWord()}`;
  const scene = createShaperScene([
    createShape('cube', [0, 20, 0], [40, 40, 40]),
    ...Array.from({ length: 400 }, (_, index) =>
      createHole('sphere', [index / 20, 20, 0], [10, 10, 10]),
    ),
  ]);
  const designId = await uploadDesign(account, title, scene);
  await publishDesign(account, designId, 'cloud-castle', { title });
  await openAppSignedIn(page, account);
  await openSharedDesign(page, title);
  await page.getByText('too much detail for the 3D view').waitFor();
  await captureScreenshot(page, 'shared-design', 'past-display-limits');
});
