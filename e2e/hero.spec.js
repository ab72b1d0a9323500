import {
  createAccount,
  createUniqueWord,
  expect,
  getButton,
  getGalleryCard,
  goOffline,
  goOnline,
  openAppSignedIn,
  publishSampleDesign,
  requestApi,
  searchGallery,
  selectTab,
  test,
} from './support';
import { closeEditor, waitForEditor } from './support/editor';
import { chooseOptions, getHeroLayer, toggleAccessory } from './support/hero';

test('a hero set offline shows in the World, and then on a gallery card for others', async ({
  page,
  account,
}) => {
  const title = `Rocket ${createUniqueWord()}`;
  await publishSampleDesign(account, 'moon-rocket', { title });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAppSignedIn(page, account);

  await getButton(page, 'Make your hero').tap();
  await waitForEditor(page);
  await goOffline(page);
  await chooseOptions(page, 'Hair', 'Afro', 'Extras');
  await toggleAccessory(page, 'Glasses');
  await getButton(page, 'Set as my hero').tap();
  await expect(getButton(page, 'My hero')).toBeVisible();
  await closeEditor(page);

  await selectTab(page, 'World');
  const world = page.getByTestId('world-viewport');
  await expect(getHeroLayer(world, 'hair-afro')).toBeAttached();
  await expect(getButton(page, 'Visit Hero')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(async () => (await requestApi('GET', '/me', { account })).hero)
    .toMatchObject({ partIds: { hair: 'afro', accessories: ['glasses'] } });

  await openAppSignedIn(page, await createAccount());
  await searchGallery(page, title);
  const card = page
    .getByTestId('gallery-card')
    .filter({ has: getGalleryCard(page, title) });
  await expect(getHeroLayer(card, 'hair-afro')).toBeVisible();
  await expect(getHeroLayer(card, 'glasses')).toBeVisible();
});
