import { expect, getButton, getField, openApp, test } from './support';
import { waitForResetCode } from './support/mail';

test('an emailed code sets a new password and signs in', async ({
  page,
  account,
}) => {
  await openApp(page);
  await getButton(page, 'Sign in').tap();
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot your password?').tap();
  await getButton(page, 'Email me a code').tap();

  const code = await waitForResetCode(account.email);
  await getField(page, 'Code from the email').fill(code.toLowerCase());
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Save and sign in').tap();

  await expect(page.getByRole('tab', { name: 'World' })).toBeVisible();
});
