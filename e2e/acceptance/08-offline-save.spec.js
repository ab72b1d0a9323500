import {
  expect,
  goOffline,
  goOnline,
  listServerDesigns,
  test,
} from '../support';
import { getSaveStatus, openWorkshop, saveDesign } from '../support/editor';
import { addShape, addText, startShaperDesign } from '../support/shaper';

test('a Shaper design made offline is saved locally, and uploads after reconnecting', async ({
  signedInPage: page,
  account,
}) => {
  await openWorkshop(page);
  await expect(
    page.getByRole('button', { name: 'Start building' }),
  ).toBeVisible();
  await goOffline(page);

  await startShaperDesign(page);
  await addShape(page, 'cube');
  await addText(page, 'Zoë');
  await saveDesign(page);
  await expect(getSaveStatus(page)).toHaveText('Saved on device');
  expect(await listServerDesigns(account)).toEqual([]);

  await goOnline(page);

  await expect(getSaveStatus(page)).toHaveText('Saved');
  expect(await listServerDesigns(account)).toMatchObject([
    { module: 'shaper', boundsMm: { x: 20, y: 22, z: 20 } },
  ]);
});
