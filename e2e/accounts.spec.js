import {
  createAccount,
  expect,
  getButton,
  getField,
  goOffline,
  goOnline,
  listServerTitles,
  openApp,
  openAppSignedIn,
  openSettings,
  renameDesign,
  requestApi,
  selectTab,
  submitSignInForm,
  test,
  uploadSampleDesign,
} from './support';

async function openWorkshopWithRocket(page, account) {
  await uploadSampleDesign(account, 'moon-rocket', 'Rocket');
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
  await page
    .getByTestId('design-card')
    .getByTestId('design-thumbnail')
    .waitFor();
}

test('sign-up under 13 asks for no email and leads to a grown-up', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Start making').tap();
  await getField(page, 'Year you were born').fill(
    String(new Date().getFullYear() - 9),
  );

  await expect(getField(page, 'Email')).toHaveCount(0);
  await getButton(page, 'Next').tap();
  await expect(
    page.getByRole('heading', { name: 'Ask a grown-up' }),
  ).toBeVisible();
});

test('sign-in ignores the case of the email and spaces around it', async ({
  page,
  account,
}) => {
  await openApp(page);
  await submitSignInForm(page, {
    ...account,
    email: ` ${account.email.toUpperCase()} `,
  });

  await expect(page.getByText('Level 1', { exact: true })).toBeVisible();
});

test('sign-out lasts across a restart', async ({ signedInPage: page }) => {
  await openSettings(page);
  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Start making').waitFor();
  await page.reload();

  await expect(getButton(page, 'Start making')).toBeVisible();
});

test('a revoked token returns to Welcome, and unsent work uploads after sign-in', async ({
  page,
  account,
}) => {
  await openWorkshopWithRocket(page, account);
  await goOffline(page);
  await renameDesign(page, 'Rocket', 'Offline rocket');
  const token = await page.evaluate(() =>
    localStorage.getItem('preview/token'),
  );
  await requestApi('POST', '/auth/logout', {
    account: { token },
  });
  await goOnline(page);

  await expect(
    page.getByText('Please sign in again. Your work is safe.'),
  ).toBeVisible();
  await submitSignInForm(page, account);
  await expect
    .poll(() => listServerTitles(account))
    .toEqual(['Offline rocket']);
});

test('sign-out names unsent designs, and the next user neither sees nor sends them', async ({
  page,
  account,
}) => {
  const nextAccount = await createAccount();
  await openWorkshopWithRocket(page, account);
  await goOffline(page);
  await renameDesign(page, 'Rocket', 'Secret rocket');
  await openSettings(page);
  await getButton(page, 'Sign out').tap();
  await expect(
    page.getByRole('dialog').getByText('Secret rocket'),
  ).toBeVisible();
  await getButton(page, 'Sign out anyway').tap();
  await getButton(page, 'Start making').waitFor();
  await goOnline(page);

  await submitSignInForm(page, nextAccount);
  await selectTab(page, 'Workshop');

  await expect(
    page.getByRole('heading', { name: 'Make your first design' }),
  ).toBeVisible();
  expect(await listServerTitles(nextAccount)).toEqual([]);
  expect(await listServerTitles(account)).toEqual(['Rocket']);
});
