import {
  API_URL,
  captureAllSizes,
  captureScreenshot,
  createAccount,
  getButton,
  goOffline,
  holdThenFailRequests,
  openAppSignedIn,
  openSettings,
  test,
} from '../support';
import { openAppAsStudent, tapPictures } from '../support/classAccounts';
import {
  createClass,
  createTeacher,
  joinClass,
  PICTURE_IDS,
  updateStudent,
} from '../support/classes';
import {
  openAccountDeletion,
  submitDeletionPassword,
} from '../support/privacy';
import {
  getStudentRow,
  openClassDashboard,
  tapButtons,
} from '../support/teaching';

const EXPORT_URL = `${API_URL}/me/data-export`;
const LOOKUP_URL = `${API_URL}/account-deletions/lookup`;
const LONG_LABEL = 'Maximiliana Featherstonehaugh-Okonkwo';

/** A real job ends too soon to be captured. */
function stubReply(page, url, getBody) {
  return page.route(url, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: getBody(),
    }),
  );
}

test('data download', async ({ page }) => {
  const capture = state => captureScreenshot(page, 'data-download', state);
  await openAppSignedIn(page, await createAccount());
  await openSettings(page);
  const failRequests = await holdThenFailRequests(page, EXPORT_URL);
  await tapButtons(page, 'Download my data');
  await capture('loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await capture('error');

  let dataExport = null;
  await stubReply(page, EXPORT_URL, () => ({ dataExport }));
  await getButton(page, 'Try again').dispatchEvent('click');
  await getButton(page, 'Pack the data').waitFor();
  await capture('start');
  dataExport = { id: 'export', status: 'preparing', percent: 42 };
  await tapButtons(page, 'Pack the data');
  await capture('preparing');
  dataExport = { ...dataExport, status: 'failed' };
  await getButton(page, 'Pack the data').waitFor();
  await capture('failed');
  dataExport = {
    ...dataExport,
    status: 'ready',
    byteCount: 3_400_000,
    expiresAt: new Date().toISOString(),
  };
  await tapButtons(page, 'Pack the data');
  await captureAllSizes(page, 'data-download', 'ready');
  await holdThenFailRequests(page, `${EXPORT_URL}/export`);
  await tapButtons(page, 'Save or share');
  await capture('downloading');
  await tapButtons(page, 'Cancel');
  await goOffline(page);
  await capture('offline');
});

test('deleting a class account', async ({ page }) => {
  const capture = state => captureScreenshot(page, 'delete-account', state);
  const student = await joinClass(await createClass(await createTeacher()));
  await openAppAsStudent(page, student);
  await openAccountDeletion(page);
  await captureAllSizes(page, 'delete-account', 'consequences');
  await tapButtons(page, 'Continue');
  await tapPictures(page, [...PICTURE_IDS].reverse());
  await tapButtons(page, 'Delete for ever');
  await page.getByText('Nothing was deleted.').waitFor();
  await captureAllSizes(page, 'delete-account', 'wrong-pictures');
  await tapPictures(page, PICTURE_IDS);
  await capture('pictures');

  let deletion = { userId: student.user.id, percent: 60, isComplete: false };
  await stubReply(page, LOOKUP_URL, () => ({ deletions: [deletion] }));
  await tapButtons(page, 'Delete for ever');
  await page.getByText('60%').waitFor();
  await capture('progress');
  const failRequests = await holdThenFailRequests(page, LOOKUP_URL);
  failRequests();
  await page.getByText("We can't check right now").waitFor();
  await capture('unreachable');
  deletion = { ...deletion, percent: 100, isComplete: true };
  await stubReply(page, LOOKUP_URL, () => ({ deletions: [deletion] }));
  await getButton(page, 'Done').waitFor();
  await capture('done');
});

test('deleting a student and a class', async ({ page }) => {
  const capture = state => captureScreenshot(page, 'delete-account', state);
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  await updateStudent(teacher, schoolClass, student, { label: LONG_LABEL });
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await getStudentRow(page, LONG_LABEL).tap();
  await tapButtons(page, 'Student options');
  await captureScreenshot(page, 'student', 'privacy-options');
  await tapButtons(page, 'Delete their account');
  await getButton(page, 'Continue').waitFor();
  await capture('student');
  await tapButtons(page, 'Download a copy first', 'Pack the data');
  await getButton(page, 'Save or share').waitFor();
  await captureScreenshot(page, 'data-download', 'student');
  await tapButtons(page, 'Back', 'Continue');
  await submitDeletionPassword(page, 'not my password');
  await page.getByText('Nothing was deleted.').waitFor();
  await capture('wrong-password');
  await submitDeletionPassword(page, teacher.password);
  await getButton(page, 'Done').waitFor();
  await capture('student-done');

  await tapButtons(page, 'Done', 'Class settings', 'Delete class');
  await getButton(page, 'Keep class').waitFor();
  await captureScreenshot(page, 'class', 'confirm-delete');
  await tapButtons(page, 'Delete class');
  await page.getByText('Class deleted').waitFor();
  await captureScreenshot(page, 'classes', 'class-deleted');
});

test("a teacher's own deletion", async ({ page }) => {
  await openAppSignedIn(page, await createTeacher());
  await openAccountDeletion(page);
  await captureScreenshot(page, 'delete-account', 'teacher');
  await tapButtons(page, 'Continue');
  await goOffline(page);
  await submitDeletionPassword(page, 'a password');
  await page.getByText("We couldn't reach Shapeshore").waitFor();
  await captureAllSizes(page, 'delete-account', 'password-offline');
});
