import {
  API_URL,
  captureScreenshot,
  createAccount,
  createModerator,
  getButton,
  getField,
  goOffline,
  openApp,
  openAppSignedIn,
  requestApi,
  submitSignInForm,
  test,
} from '../support';
import { openAdminArea, selectChoice } from '../support/admin';
import { submitLoginCode } from '../support/classAccounts';
import {
  createClass,
  createTeacher,
  joinClass,
  PICTURE_IDS,
  updateClass,
} from '../support/classes';
import { captureAllSizes, holdThenFailRequests } from '../support/screenshots';

const goBack = page => getButton(page, 'Back').tap();

async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
}

function suspendAccount(moderator, { user }) {
  return requestApi('PUT', `/moderation/accounts/${user.id}/suspension`, {
    account: moderator,
    body: { reason: 'unsuitable' },
  });
}

test('the home, the calendar and the library', async ({ page }) => {
  await openAppSignedIn(page, await createModerator());
  await getButton(page, /^Moderation/).tap();
  await captureAllSizes(page, 'admin-home', 'default');
  await getButton(page, 'Calendar').tap();
  await getButton(page, /^Today · /).waitFor();
  await captureAllSizes(page, 'admin-calendar', 'week');
  await getButton(page, 'Next week').tap();
  await getButton(page, /Nothing chosen yet/)
    .first()
    .waitFor();
  await captureScreenshot(page, 'admin-calendar', 'empty-days');
  await getButton(page, 'Go to a date').tap();
  await captureScreenshot(page, 'admin-calendar', 'go-to-date');
  await closeSheet(page);
  await getButton(page, /Nothing chosen yet/)
    .first()
    .tap();
  await getButton(page, /XP$/).first().waitFor();
  await captureScreenshot(page, 'admin-library', 'list');
  await getField(page, 'Search challenges').fill('volcano');
  await captureScreenshot(page, 'admin-library', 'no-match');
  await getField(page, 'Search challenges').fill('bridge');
  await getButton(page, /bridge/)
    .first()
    .tap();
  await captureScreenshot(page, 'admin-library', 'options');
  await getButton(page, 'Preview').tap();
  await getButton(page, 'How can I help?').waitFor();
  await captureScreenshot(page, 'admin-preview', 'brief');
  await getButton(page, 'How can I help?').tap();
  await captureScreenshot(page, 'admin-preview', 'ideas');
});

test('the challenge form', async ({ page }) => {
  await openAppSignedIn(page, await createModerator());
  await openAdminArea(page, 'Calendar');
  await getButton(page, /^Today · /).tap();
  await getButton(page, 'Edit').tap();
  await getField(page, 'Title').waitFor();
  await captureAllSizes(page, 'admin-form', 'edit');
  await getButton(page, 'Choose a picture').tap();
  await captureScreenshot(page, 'admin-form', 'pictures');
  await closeSheet(page);
  await getField(page, 'Idea 1').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'admin-form', 'goals');
  await getButton(page, /^Edit goal/)
    .first()
    .tap();
  await selectChoice(page, 'Size');
  await getField(page, 'At least').fill('8');
  await captureAllSizes(page, 'admin-form', 'goal');
  await closeSheet(page);
  await getField(page, 'Title').fill('');
  await getButton(page, 'Save').tap();
  await captureScreenshot(page, 'admin-form', 'invalid');
  await goBack(page);
  await captureScreenshot(page, 'admin-form', 'discard');
});

test('accounts and the audit log', async ({ page }) => {
  const [moderator, teacher] = await Promise.all([
    createModerator(),
    createTeacher(),
  ]);
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  await updateClass(teacher, schoolClass, { isArchived: true });
  await openAppSignedIn(page, moderator);
  await openAdminArea(page, 'Accounts');
  await captureScreenshot(page, 'admin-accounts', 'no-search');
  await getField(page, 'Name, email or code').fill('Nobody at all');
  await page.getByText('No account matches').waitFor();
  await captureScreenshot(page, 'admin-accounts', 'no-match');
  await getField(page, 'Name, email or code').fill('gallery.maker');
  await getButton(page, /gallery\.maker1@/).waitFor();
  await captureScreenshot(page, 'admin-accounts', 'results');
  await getField(page, 'Name, email or code').fill(student.user.loginCode);
  await getButton(page, new RegExp(student.user.friendCode)).tap();
  await getButton(page, 'New pictures').tap();
  await captureScreenshot(page, 'admin-account', 'confirm-pictures');
  await getButton(page, 'Make new pictures').tap();
  await page.getByTestId('login-code').waitFor();
  await captureScreenshot(page, 'admin-account', 'new-pictures');
  await closeSheet(page);
  await getButton(page, 'Suspend').tap();
  await selectChoice(page, 'Being unkind');
  await captureScreenshot(page, 'admin-account', 'suspend');
  await getButton(page, 'Suspend account').tap();
  await getButton(page, 'Lift suspension').waitFor();
  await captureAllSizes(page, 'admin-account', 'suspended');
  await getButton(page, 'Lift suspension').tap();
  await getButton(page, 'History').tap();
  await page.getByText(/^Lifted the suspension/).waitFor();
  await captureScreenshot(page, 'admin-audit', 'history');
  await selectChoice(page, 'Content');
  await page.getByText('Nothing here yet').waitFor();
  await captureScreenshot(page, 'admin-audit', 'empty');
});

test('a suspended maker', async ({ page }) => {
  const [moderator, maker] = await Promise.all([
    createModerator(),
    createAccount(),
  ]);
  await openAppSignedIn(page, maker);
  await suspendAccount(moderator, maker);
  await page.getByText(/taking a break/).waitFor();
  await captureAllSizes(page, 'welcome', 'suspended');
  await submitSignInForm(page, maker);
  await page
    .getByRole('alert')
    .getByText(/taking a break/)
    .waitFor();
  await captureScreenshot(page, 'sign-in', 'suspended');
});

test('loading, failed and offline states', async ({ page }) => {
  await openAppSignedIn(page, await createModerator());
  await getButton(page, /^Moderation/).tap();
  for (const [name, route, screen] of [
    ['Calendar', 'calendar', 'admin-calendar'],
    ['Accounts', 'accounts', 'admin-accounts'],
    ['Audit log', 'audit-entries', 'admin-audit'],
  ]) {
    const failRequests = await holdThenFailRequests(
      page,
      `${API_URL}/moderation/${route}?*`,
    );
    await getButton(page, name).tap();
    await captureScreenshot(page, screen, 'loading');
    failRequests();
    await getButton(page, 'Try again').waitFor();
    await captureScreenshot(page, screen, 'error');
    await goBack(page);
  }
  await goOffline(page);
  await captureScreenshot(page, 'admin-home', 'offline');
});

test('a suspended student signs in with pictures', async ({ page }) => {
  const student = await joinClass(await createClass(await createTeacher()));
  await suspendAccount(await createModerator(), student);
  await openApp(page);
  await submitLoginCode(page, student.user.loginCode, PICTURE_IDS);
  await page
    .getByText(/taking a break/)
    .last()
    .waitFor();
  await captureScreenshot(page, 'class-sign-in', 'suspended');
});

test('one account, the library and the form fail to load', async ({ page }) => {
  async function captureFailure(screen, url, openScreen) {
    const failRequests = await holdThenFailRequests(page, url);
    await openScreen();
    await captureScreenshot(page, screen, 'loading');
    failRequests();
    await getButton(page, 'Try again').waitFor();
    await captureScreenshot(page, screen, 'error');
    await goBack(page);
  }

  await openAppSignedIn(page, await createModerator());
  await openAdminArea(page, 'Accounts');
  await getField(page, 'Name, email or code').fill('gallery.maker1@');
  await captureFailure(
    'admin-account',
    `${API_URL}/moderation/accounts/*`,
    () => getButton(page, /gallery\.maker1@/).tap(),
  );
  await goBack(page);

  await getButton(page, 'Calendar').tap();
  const templatesUrl = /moderation\/challenge-templates/;
  await captureFailure('admin-library', templatesUrl, () =>
    getButton(page, 'All challenges').tap(),
  );
  await page.unroute(templatesUrl);
  await getButton(page, /^Today · /).tap();
  await captureFailure('admin-form', templatesUrl, () =>
    getButton(page, 'Edit').tap(),
  );
});
