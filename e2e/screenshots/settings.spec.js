import {
  captureAllSizes,
  captureScreenshot,
  createAccount,
  getButton,
  getField,
  holdThenFailRequests,
  openApp,
  openAppSignedIn,
  openSettings,
  selectTab,
  test,
} from '../support';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import { startNewDesign } from '../support/editor';
import { getAlertsSwitch } from '../support/push';
import { closeSheet, openClassDashboard } from '../support/teaching';

const SMALL_PHONE = { width: 360, height: 640 };

const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

test('an email account', async ({ page }) => {
  await openAppSignedIn(page, await createAccount());
  await openSettings(page);
  await captureAllSizes(page, 'settings', 'top');
  await getAlertsSwitch(page).tap();
  await scrollToText(page, 'Alerts');
  await captureScreenshot(page, 'settings', 'alerts-on');
  await getAlertsSwitch(page).tap();
  await page.evaluate(() => {
    window.shapeshorePreview.push.isPermissionGranted = false;
  });
  await getAlertsSwitch(page).tap();
  await captureScreenshot(page, 'settings', 'alerts-denied');
  await getButton(page, 'Community rules').tap();
  await captureScreenshot(page, 'settings', 'rules');
  await closeSheet(page);
  await scrollToText(page, 'Delete my account');
  await captureScreenshot(page, 'settings', 'bottom');

  await getButton(page, 'Change my name').tap();
  await page.getByRole('textbox').fill('Shapeshore');
  await getButton(page, 'Save name').tap();
  await captureScreenshot(page, 'settings', 'name-refused');
  await closeSheet(page);

  await getButton(page, 'Change password').tap();
  await getField(page, 'Current password').fill('not-my-password');
  await getField(page, 'New password').fill('a-new-password');
  await getButton(page, 'Save password').tap();
  await page.getByText("That isn't your password").waitFor();
  await captureScreenshot(page, 'settings', 'password-refused');
});

test('the largest text on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openAppSignedIn(page, await createAccount());
  await openSettings(page);
  await page.getByRole('radio', { name: 'Largest' }).tap();
  await scrollToText(page, 'Text size');
  await captureScreenshot(page, 'largest-text', 'settings');
  await getButton(page, 'Back').tap();
  await captureScreenshot(page, 'largest-text', 'profile');
  await getButton(page, 'Back').tap();
  await captureScreenshot(page, 'largest-text', 'world');
  for (const name of ['Challenges', 'Gallery', 'Games', 'Workshop']) {
    await selectTab(page, name);
    await captureScreenshot(page, 'largest-text', name.toLowerCase());
  }
  await startNewDesign(page);
  await captureScreenshot(page, 'largest-text', 'editor');
});

test('a class account in the year that it turns 13', async ({ page }) => {
  const schoolClass = await createClass(await createTeacher());
  const birthYear = new Date().getFullYear() - 13;
  await openAppAsStudent(page, await joinClass(schoolClass, { birthYear }));
  await openSettings(page);
  await scrollToText(page, 'Text size');
  await captureScreenshot(page, 'settings', 'class-account');
  await getButton(page, 'Add an email').tap();
  await page.getByRole('radio', { name: 'Not yet' }).tap();
  await captureScreenshot(page, 'add-email', 'too-young');
  await page.getByRole('radio', { name: 'Yes' }).tap();
  await captureScreenshot(page, 'add-email', 'form');
  await getButton(page, 'Add my email').tap();
  await scrollToText(page, 'Add my email');
  await captureScreenshot(page, 'add-email', 'errors');
});

test("the teacher's switch", async ({ page }) => {
  const teacher = await createTeacher();
  await createClass(teacher);
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await getButton(page, 'Class settings').tap();
  await page.getByRole('switch', { name: 'Alerts for students' }).tap();
  await page.getByRole('switch', { checked: true }).first().waitFor();
  await captureScreenshot(page, 'class-settings', 'alerts-on');
});

test('the privacy notice before sign-up', async ({ page }) => {
  const failRequests = await holdThenFailRequests(page, /\/contact$/);
  await openApp(page);
  await getButton(page, 'Join class with code').tap();
  await captureScreenshot(page, 'privacy-notice', 'link');
  await getButton(page, 'How we look after your information').tap();
  await captureAllSizes(page, 'privacy-notice', 'top');
  await scrollToText(page, 'Contact us');
  await captureScreenshot(page, 'privacy-notice', 'contact-loading');
  failRequests();
  await page.getByText('Tap to try again').waitFor();
  await captureScreenshot(page, 'privacy-notice', 'contact-failed');
});
