import {
  createAccount,
  createUniqueWord,
  expect,
  getButton,
  requestApi,
  selectTab,
  test,
} from '../support';
import { placeBlocks, startNewDesign, TEN_CELLS } from '../support/editor';
import { acceptRules, submitShareForm } from '../support/sharing';

test('a published design appears in New, and a like shows on both devices', async ({
  signedInPage: authorPage,
  account,
  openDevice,
}) => {
  const title = `Wall ${createUniqueWord()}`;
  const getLikeButton = (page, verb, count) =>
    page.getByRole('button', {
      name: new RegExp(`^${verb} ${title}, ${count} likes?$`),
    });
  const viewerPage = await openDevice(
    await createAccount({ displayName: 'Maya' }),
  );
  await selectTab(viewerPage, 'Gallery');
  await selectTab(viewerPage, 'New');

  await startNewDesign(authorPage);
  await placeBlocks(authorPage, TEN_CELLS.slice(0, 3));
  await getButton(authorPage, 'Share').tap();
  await acceptRules(authorPage);
  await submitShareForm(authorPage, title);
  await getButton(authorPage, 'See in Gallery').tap();
  await expect(getLikeButton(authorPage, 'Like', 0)).toBeVisible();

  await getLikeButton(viewerPage, 'Like', 0).tap();
  await expect(getLikeButton(viewerPage, 'Unlike', 1)).toBeVisible();
  await expect(getLikeButton(authorPage, 'Like', 1)).toBeVisible();

  const { designs } = await requestApi(
    'GET',
    `/gallery?authorId=${account.user.id}`,
    { account },
  );
  expect(designs).toMatchObject([{ title, likeCount: 1 }]);
});
