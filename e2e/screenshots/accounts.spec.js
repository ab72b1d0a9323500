import {
  captureScreenshot,
  createAccount,
  createCredentials,
  fillSignUpForm,
  getButton,
  getField,
  goOffline,
  openApp,
  openAppSignedIn,
  openSettings,
  renameDesign,
  selectTab,
  submitSignInForm,
  test,
  uploadSampleDesign,
} from '../support';

const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 820, height: 1180 };

test('welcome', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Start making').waitFor();
  await captureScreenshot(page, 'welcome', 'default');
  await page.setViewportSize(SMALL_PHONE);
  await captureScreenshot(page, 'welcome', 'small-phone');
  await page.setViewportSize(TABLET);
  await captureScreenshot(page, 'welcome', 'tablet');
});

test('welcome after a 401', async ({ signedInPage: page }) => {
  await page.route(/\/me$/, route =>
    route.fulfill({
      status: 401,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'unauthorized', message: 'Please sign in again.' },
    }),
  );
  await page.reload();
  await getButton(page, 'Start making').waitFor();
  await captureScreenshot(page, 'welcome', 'session-expired');
});

test('sign-up', async ({ page }) => {
  const currentYear = new Date().getFullYear();
  await openApp(page);
  await getButton(page, 'Start making').tap();
  await captureScreenshot(page, 'sign-up', 'empty');
  await getButton(page, 'Create account').tap();
  await captureScreenshot(page, 'sign-up', 'invalid');
  await fillSignUpForm(page, {
    ...createCredentials(),
    birthYear: currentYear - 13,
  });
  await page.getByRole('radio', { name: 'Yes' }).tap();
  await captureScreenshot(page, 'sign-up', 'birthday-question');
  await getField(page, 'Year you were born').fill(String(currentYear - 9));
  await page.getByRole('alert').filter({ hasText: /class/ }).waitFor();
  await captureScreenshot(page, 'sign-up', 'under-13');
  await getButton(page, 'Back').tap();
  await captureScreenshot(page, 'sign-up', 'confirm-leave');
});

test('sign-in', async ({ page, account }) => {
  await openApp(page);
  await getButton(page, 'Sign in').tap();
  await captureScreenshot(page, 'sign-in', 'empty');
  await getButton(page, 'Back').tap();
  await submitSignInForm(page, { ...account, password: 'not the password' });
  await page.getByText("don't match").waitFor();
  await captureScreenshot(page, 'sign-in', 'wrong-password');
  await goOffline(page);
  await getButton(page, 'Sign in').last().tap();
  await page.getByText('Check your Wi-Fi').waitFor();
  await captureScreenshot(page, 'sign-in', 'offline');
});

test('account', async ({ page }) => {
  const account = await createAccount({
    displayName: 'Captain Marvellous Maker',
  });
  await uploadSampleDesign(account, 'moon-rocket', 'Rocket');
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
  await page
    .getByTestId('design-card')
    .getByTestId('design-thumbnail')
    .waitFor();
  await openSettings(page);
  await captureScreenshot(page, 'account', 'default');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await goOffline(page);
  await selectTab(page, 'Workshop');
  await renameDesign(page, 'Rocket', 'Moon rocket');
  await openSettings(page);
  await captureScreenshot(page, 'account', 'waiting-to-upload');
  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Sign out anyway').waitFor();
  await captureScreenshot(page, 'account', 'confirm-sign-out');
});
