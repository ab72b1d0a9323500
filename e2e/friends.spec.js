import {
  createAccount,
  expect,
  getButton,
  getField,
  openAppSignedIn,
  requestApi,
  test,
} from './support';
import { openFriends } from './support/friends';

test('a friend is added by code, and their answer arrives live', async ({
  page,
  account,
}) => {
  const friend = await createAccount({ displayName: 'Sunny Fox' });
  await openAppSignedIn(page, account);
  await openFriends(page);
  await getButton(page, 'Add by code').tap();
  const codeField = getField(page, 'Your friend’s code');

  await codeField.fill(account.user.friendCode);
  await getButton(page, 'Ask to be friends').tap();
  await expect(page.getByText(/That's your own code/)).toBeVisible();

  await codeField.fill(` ${friend.user.friendCode.toLowerCase()} `);
  await getButton(page, 'Ask to be friends').tap();
  await expect(
    page.getByText('You asked Sunny Fox to be friends'),
  ).toBeVisible();
  await expect(
    getButton(page, 'Cancel your request to Sunny Fox'),
  ).toBeVisible();

  await requestApi('PUT', `/friends/${account.user.id}`, { account: friend });
  await expect(getButton(page, 'Remove Sunny Fox')).toBeVisible();
});
