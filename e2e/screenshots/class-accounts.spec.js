import {
  captureAllSizes,
  captureScreenshot,
  getButton,
  getField,
  openApp,
  openSettings,
  requestApi,
  selectDesignOption,
  selectTab,
  test,
  uploadSampleDesign,
} from '../support';
import {
  openAppAsStudent,
  submitLoginCode,
  tapPictures,
} from '../support/classAccounts';
import {
  createClass,
  createTeacher,
  joinClass,
  PICTURE_IDS,
  requestMembership,
  updateStudent,
} from '../support/classes';
import {
  getGalleryCard,
  hideSharedDesign,
  publishSampleDesign,
} from '../support/gallery';
import { sendRemix } from '../support/notifications';
import { acceptRules, closeShareSheet } from '../support/sharing';

const WRONG_PICTURE_IDS = ['apple', 'boat', 'duck'];
const FAILURE_COUNT_BEFORE_DELAY = 5;
const DEVICE_ACCOUNT_COUNT = 12;

test('joining a class', async ({ page }) => {
  const schoolClass = await createClass(await createTeacher());
  await openApp(page);
  await getButton(page, 'Join class with code').tap();
  await captureAllSizes(page, 'class-start', 'new-device');
  await getButton(page, "No, I'm new").tap();
  await getButton(page, "I don't have a code").tap();
  await captureAllSizes(page, 'ask-grown-up', 'default');
  await getButton(page, 'I have a code').tap();
  await getField(page, 'Class code').fill('ZZZ ZZZ');
  await getButton(page, 'Next').tap();
  await page.getByRole('alert').waitFor();
  await captureAllSizes(page, 'join-class', 'unknown-code');
  await getField(page, 'Class code').fill(schoolClass.joinCode);
  await getButton(page, 'Next').tap();
  await getButton(page, "Yes, that's my class").waitFor();
  await captureScreenshot(page, 'join-class', 'class');
  await getButton(page, "Yes, that's my class").tap();
  await captureAllSizes(page, 'join-class', 'age');
  await page.getByRole('radio', { name: '8 years old' }).tap();
  await getButton(page, 'Next').tap();
  await captureAllSizes(page, 'join-class', 'name');
  await getButton(page, 'Next').tap();
  await tapPictures(page, PICTURE_IDS.slice(0, 2));
  await captureAllSizes(page, 'join-class', 'pictures');
  await tapPictures(page, PICTURE_IDS.slice(2));
  await getButton(page, 'Next').tap();
  await tapPictures(page, WRONG_PICTURE_IDS);
  await captureScreenshot(page, 'join-class', 'mismatch');
  await page.route(/join-class$/, route => route.abort(), { times: 1 });
  await tapPictures(page, PICTURE_IDS);
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'join-class', 'offline');
  await getButton(page, 'Try again').tap();
  await page.getByTestId('login-code').waitFor();
  await captureAllSizes(page, 'join-class', 'joined');
});

test('returning to a shared device', async ({ page }) => {
  const schoolClass = await createClass(await createTeacher());
  const student = await joinClass(schoolClass, { defaultHeroIndex: 0 });
  await openApp(page);
  await submitLoginCode(page, 'ZZZZ ZZZZ', PICTURE_IDS);
  await getField(page, 'Maker code').waitFor();
  await captureScreenshot(page, 'class-sign-in', 'unknown-code');
  await openAppAsStudent(page, student);
  await openSettings(page);
  await captureScreenshot(page, 'account', 'class-account');
  await page.reload();
  await getButton(page, "Yes, it's me").waitFor();
  await captureAllSizes(page, 'still-you', 'default');
  await getButton(page, 'Switch maker').tap();
  await getButton(page, 'Find your hero').waitFor();
  await captureAllSizes(page, 'welcome', 'device-accounts');
  await getButton(page, 'Find your hero').tap();
  await captureScreenshot(page, 'class-start', 'device-accounts');
  await getButton(page, 'Edit the list').tap();
  await getButton(page, 'Take Brave Otter off this list').tap();
  await captureScreenshot(page, 'class-start', 'confirm-removal');
  await getButton(page, 'Keep').tap();
  await getButton(page, 'Finish editing').tap();
  await getButton(page, "I'm Brave Otter").tap();
  await tapPictures(page, WRONG_PICTURE_IDS);
  await page.getByRole('alert').waitFor();
  await captureAllSizes(page, 'class-sign-in', 'wrong-pictures');
  const body = {
    loginCode: student.user.loginCode,
    pictureIds: WRONG_PICTURE_IDS,
  };
  await Promise.allSettled(
    Array.from({ length: FAILURE_COUNT_BEFORE_DELAY }, () =>
      requestApi('POST', '/auth/class-login', { body }),
    ),
  );
  await tapPictures(page, PICTURE_IDS);
  await page.getByText(/minute/).waitFor();
  await captureScreenshot(page, 'class-sign-in', 'delayed');
});

test("a student's gallery", async ({ page }) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  const classmate = await joinClass(schoolClass, {
    displayName: 'Sunny Koala',
  });
  const publishToClass = (account, sampleName, title) =>
    publishSampleDesign(account, sampleName, { title, visibility: 'class' });
  await uploadSampleDesign(student, 'bath-duck', 'Bath duck');
  await openAppAsStudent(page, student);
  await selectTab(page, 'Gallery');
  await selectTab(page, 'Class');
  await page.getByText('Nothing from your class yet').waitFor();
  await captureScreenshot(page, 'class-gallery', 'empty');
  await publishToClass(classmate, 'moon-rocket', 'Moon rocket');
  await getGalleryCard(page, 'Moon rocket').waitFor();
  await captureScreenshot(page, 'class-gallery', 'designs');

  const designId = await publishToClass(student, 'tiny-house', 'Tiny house');
  await selectTab(page, 'Workshop');
  await selectDesignOption(page, 'Bath duck', 'Share');
  await acceptRules(page);
  await page.getByText('Who can see it?').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'class-share', 'class-only');
  await closeShareSheet(page, 'Close');

  const classPath = `/classes/${schoolClass.id}`;
  await requestApi('PUT', `${classPath}/hidden-designs/${designId}`, {
    account: teacher,
  });
  await getButton(page, 'Options for Tiny house').tap();
  await page.getByText('Your teacher has hidden this one').waitFor();
  await captureScreenshot(page, 'class-share', 'hidden-by-teacher');
  await closeShareSheet(page, 'Close');
  await selectTab(page, 'World');
  await page.getByRole('button', { name: /^Notifications/ }).tap();
  await page.getByText('for now').waitFor();
  await captureScreenshot(page, 'notifications', 'hidden-by-teacher');
  await getButton(page, 'Back').tap();

  await requestApi('DELETE', `${classPath}/students/${student.user.id}`, {
    account: teacher,
  });
  await selectTab(page, 'Gallery');
  await getButton(page, 'Join a class').waitFor();
  await captureScreenshot(page, 'class-gallery', 'no-class');
  await selectTab(page, 'Workshop');
  await selectDesignOption(page, 'Bath duck', 'Share');
  await page.getByText('Join a class to share').waitFor();
  await captureScreenshot(page, 'class-share', 'no-class');
});

test('an email account joins a class', async ({
  signedInPage: page,
  account,
}) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  await uploadSampleDesign(account, 'bath-duck', 'Bath duck');
  await selectTab(page, 'Gallery');
  await selectTab(page, 'Class');
  await getButton(page, 'Join a class').tap();
  await getField(page, 'Class code').fill(schoolClass.joinCode);
  await captureScreenshot(page, 'join-sheet', 'code');
  await getButton(page, 'Next').tap();
  await getButton(page, 'Join this class').waitFor();
  await captureScreenshot(page, 'join-sheet', 'class');
  await getButton(page, 'Join this class').tap();
  await page.getByText('Nearly there!').waitFor();
  await captureScreenshot(page, 'class-gallery', 'pending');
  await updateStudent(teacher, schoolClass, account, { status: 'active' });
  await page.getByText('Nothing from your class yet').waitFor();
  await selectTab(page, 'Workshop');
  await selectDesignOption(page, 'Bath duck', 'Share');
  await acceptRules(page);
  await page.getByRole('radio', { name: 'Everyone' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'class-share', 'audiences');
});

test('designs from a former class', async ({ page }) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  const classmate = await joinClass(schoolClass);
  const publishToClass = (account, sampleName, title) =>
    publishSampleDesign(account, sampleName, { title, visibility: 'class' });
  await sendRemix(
    student,
    await publishToClass(classmate, 'bath-duck', 'Duck'),
  );
  const designId = await publishToClass(student, 'tiny-house', 'Tiny house');
  await hideSharedDesign(student, designId);
  await requestMembership(student, await createClass(teacher, 'Year 5 Herons'));
  const studentRoute = `/classes/${schoolClass.id}/students/${student.user.id}`;
  await requestApi('DELETE', studentRoute, { account: teacher });
  await openAppAsStudent(page, student);
  await selectTab(page, 'Workshop');
  await getButton(page, 'Options for Tiny house').tap();
  await page.getByText('a class you are not in now').waitFor();
  await captureScreenshot(page, 'class-share', 'former-class');
  await closeShareSheet(page, 'Close');
  await getButton(page, /^Options for .*Duck/).tap();
  await getButton(page, 'Share').tap();
  await page.getByText('This one stays with you').waitFor();
  await captureScreenshot(page, 'class-share', 'former-class-remix');
});

test('a device with many accounts', async ({ page }) => {
  const schoolClass = await createClass(await createTeacher());
  const students = await Promise.all(
    Array.from({ length: DEVICE_ACCOUNT_COUNT }, (_, index) =>
      joinClass(schoolClass, { defaultHeroIndex: index % 6 }),
    ),
  );
  const accountsById = Object.fromEntries(
    students.map(({ user }) => [user.id, user]),
  );
  // redux-persist serializes each slice separately.
  await page.addInitScript(
    state => localStorage.setItem('persist:root', state),
    JSON.stringify({ deviceAccounts: JSON.stringify(accountsById) }),
  );
  await openApp(page);
  await getButton(page, 'Find your hero').waitFor();
  await captureScreenshot(page, 'welcome', 'many-device-accounts');
  await getButton(page, 'Find your hero').tap();
  await captureAllSizes(page, 'class-start', 'many-device-accounts');
});
