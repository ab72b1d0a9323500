import {
  captureScreenshot,
  getButton,
  getField,
  openApp,
  test,
} from '../support';

test('password reset', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Sign in').tap();
  await getField(page, 'Email').fill('robin@example.com');
  await getButton(page, 'Forgot your password?').tap();
  await captureScreenshot(page, 'password-reset', 'email');

  await getButton(page, 'Email me a code').tap();
  await getField(page, 'Code from the email').waitFor();
  await captureScreenshot(page, 'password-reset', 'code');

  await getField(page, 'Code from the email').fill('ABCD 2345');
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Save and sign in').tap();
  await page.getByText(/That code doesn't work/).waitFor();
  await captureScreenshot(page, 'password-reset', 'wrong-code');
});
