import {
  captureAllSizes,
  captureScreenshot,
  createAccount,
  createUniqueWord,
  getButton,
  getGalleryCard,
  goOffline,
  grantXp,
  openAppSignedIn,
  openProfile,
  publishSampleDesign,
  searchGallery,
  selectTab,
  test,
} from '../support';
import { waitForEditor } from '../support/editor';
import { chooseOptions, toggleAccessory, uploadHero } from '../support/hero';
import {
  addComment,
  getComment,
  openSharedDesign,
} from '../support/sharedDesign';

function createCharacter([body, head, hair, outfit, ...accessories], hexes) {
  const [skin, hairColor, outfitColor] = hexes;
  return {
    partIds: { body, head, hair, outfit, accessories },
    colors: { skin, hair: hairColor, outfit: outfitColor },
  };
}

const HEROES_BY_NAME = {
  Amara: createCharacter(
    [
      'standard',
      'starry',
      'plaits',
      'labCoat',
      'wheelchair',
      'wizardHat',
      'wand',
    ],
    ['#77472C', '#271B2E', '#8E62E8'],
  ),
  Jas: createCharacter(
    ['strong', 'determined', 'patka', 'footballKit', 'glasses'],
    ['#C98D5A', '#2B7DE9', '#F4474F'],
  ),
  Mei: createCharacter(
    ['small', 'wink', 'long', 'dinosaur', 'catEars', 'wings'],
    ['#F9D0A4', '#FF6FAE', '#2FB36B'],
  ),
  Ollie: createCharacter(
    ['round', 'laughing', 'afro', 'knight', 'hearingAid', 'cape'],
    ['#5C3724', '#F2B63D', '#FFC933'],
  ),
};

// Reduced motion holds the idle animation, so that pictures are repeatable.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('character editor', async ({ signedInPage: page }) => {
  const capture = state => captureScreenshot(page, 'character', state);
  await page.getByTestId('world-viewport').locator('canvas').waitFor();
  await captureScreenshot(page, 'hero', 'invitation');
  await getButton(page, 'Make your hero').tap();
  await waitForEditor(page);
  await capture('new');
  await chooseOptions(page, 'Skin tone 8 of 10', 'Face', 'Wink');
  await capture('face');
  await chooseOptions(page, 'Hair', 'Puffs', 'Pink');
  await captureAllSizes(page, 'character', 'hair');
  await chooseOptions(page, 'Outfit', 'Dungarees', 'Yellow');
  await capture('outfit');
  await chooseOptions(page, 'Extras');
  await toggleAccessory(page, 'Wheelchair');
  await capture('extras');
  await toggleAccessory(page, 'Backpack');
  await capture('back-accessory');
  await page.getByRole('button', { name: /^Crown/ }).tap();
  await capture('locked-accessory');
  await goOffline(page);
  await getButton(page, 'Set as my hero').tap();
  await getButton(page, 'My hero').waitFor();
  await capture('hero-set-offline');
});

test('hero across the app', async ({ page, account }) => {
  const capture = state => captureScreenshot(page, 'hero', state);
  const word = createUniqueWord();
  await Promise.all(
    Object.entries(HEROES_BY_NAME).map(async ([displayName, character]) => {
      const maker = await createAccount({ displayName });
      await uploadHero(maker, displayName, character);
      await publishSampleDesign(maker, 'moon-rocket', {
        title: `${word} rocket`,
      });
    }),
  );
  await uploadHero(account, 'Wizard', HEROES_BY_NAME.Amara);
  await grantXp(account, 100);
  await openAppSignedIn(page, account);
  await getButton(page, 'Keep going').waitFor();
  await capture('level-up');
  await getButton(page, 'Keep going').tap();
  await page.getByTestId('world-viewport').locator('canvas').waitFor();
  await capture('world');
  await searchGallery(page, word);
  await getGalleryCard(page, `${word} rocket`).nth(3).waitFor();
  await capture('gallery');
  await openProfile(page);
  await capture('profile');
  await getButton(page, 'Change your hero').tap();
  await capture('picker');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Back').tap();
  await selectTab(page, 'Workshop');
  await getButton(page, 'Options for Wizard').tap();
  await capture('workshop-options');
  await getButton(page, 'Delete').tap();
  await capture('delete-warning');
});

test('heroes in comments', async ({ page, account }) => {
  const title = `${createUniqueWord()} rocket`;
  const designId = await publishSampleDesign(account, 'moon-rocket', { title });
  await Promise.all(
    Object.entries(HEROES_BY_NAME).map(async ([displayName, character]) => {
      const maker = await createAccount({ displayName });
      await uploadHero(maker, displayName, character);
      await addComment(maker, designId, { presetId: 'great_colours' });
    }),
  );
  await openAppSignedIn(page, account);
  await openSharedDesign(page, title);
  await getComment(page, '').nth(3).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'hero', 'comments');
});
