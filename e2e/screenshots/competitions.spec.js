import dayjs from 'dayjs';

import {
  API_URL,
  captureScreenshot,
  createAccount,
  createModerator,
  getButton,
  getField,
  goOffline,
  openAppSignedIn,
  requestApi,
  selectDesignOption,
  selectTab,
  test,
} from '../support';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import {
  closeEntries,
  createOpenCompetition,
  enterSampleDesign,
  openCompetitions,
  openModeratorCompetitions,
  openMonth,
  sendPlacement,
  uploadPicturedDesign,
} from '../support/competitions';
import { openNotifications, sendDecision } from '../support/notifications';
import { captureAllSizes, holdThenFailRequests } from '../support/screenshots';

const createStudent = async () =>
  joinClass(await createClass(await createTeacher()));

test('entering', async ({ page, account }) => {
  await uploadPicturedDesign(account, 'homework-bot', 'Homework bot');
  await uploadPicturedDesign(account, 'tiny-house', 'Tiny house');
  await uploadPicturedDesign(account, 'bath-duck', 'A duck with a long name');
  await openAppSignedIn(page, account);
  await openCompetitions(page);
  await getButton(page, 'Take part').waitFor();
  await captureAllSizes(page, 'competitions', 'default');
  await getButton(page, 'Take part').tap();
  await page.getByTestId('entry-card').first().waitFor();
  await captureAllSizes(page, 'competition', 'open');

  await getButton(page, 'Enter a design').tap();
  await captureScreenshot(page, 'competition', 'pick');
  await getButton(page, 'Pick Homework bot').tap();
  await captureAllSizes(page, 'competition', 'confirm');
  await getField(page, 'Entry title').fill('Mail me at robin@example.com');
  await getButton(page, 'Enter it').tap();
  await page.getByText(/change some words/).waitFor();
  await captureScreenshot(page, 'competition', 'title-refused');
  await getField(page, 'Entry title').fill('Homework bot');
  await getButton(page, 'Enter it').tap();
  await getButton(page, 'Done').waitFor();
  await captureScreenshot(page, 'competition', 'confirmation');
  await getButton(page, 'Done').tap();
  await captureScreenshot(page, 'competition', 'entered');
  await goOffline(page);
  await captureScreenshot(page, 'competition', 'offline');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await selectTab(page, 'Workshop');
  await selectDesignOption(page, 'Homework bot', 'Delete');
  await page.getByText(/You entered it/).waitFor();
  await captureScreenshot(page, 'workshop', 'delete-entered');
});

test('an under-13 with no designs', async ({ page }) => {
  const student = await createStudent();
  const url = new RegExp(`^${API_URL}/competitions(\\?.*)?$`);
  const failRequests = await holdThenFailRequests(page, url);
  await openAppAsStudent(page, student);
  await openCompetitions(page);
  await captureScreenshot(page, 'competitions', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'competitions', 'error');
  await page.unroute(url);
  await getButton(page, 'Back').tap();
  await openCompetitions(page);
  await getButton(page, 'Take part').tap();
  await page.getByText(/No entries yet/).waitFor();
  await captureScreenshot(page, 'competition', 'empty');
  await getButton(page, 'Enter a design').tap();
  await captureScreenshot(page, 'competition', 'no-designs');
});

test('judging and results', async ({ page, account, openDevice }) => {
  test.slow();
  const [competition, moderator, rival, student] = await Promise.all([
    createOpenCompetition(account),
    createModerator(),
    createAccount({ displayName: 'Captain Marvellous Maker' }),
    createStudent(),
  ]);
  const [, rivalEntry, studentEntry] = await Promise.all([
    enterSampleDesign(account, competition, 'cloud-castle', 'Cloud castle'),
    enterSampleDesign(rival, competition, 'tiny-house', 'Tiny house'),
    enterSampleDesign(student, competition, 'bath-duck', 'Bath duck'),
  ]);
  const judgePage = await openDevice(moderator);
  await openModeratorCompetitions(judgePage);
  await getButton(judgePage, 'New competition').tap();
  await captureAllSizes(judgePage, 'edit-competition', 'new');
  await getButton(judgePage, 'Back').tap();
  await openMonth(judgePage, competition);
  await closeEntries(judgePage);
  await getButton(judgePage, /^Cloud castle by/).tap();
  await judgePage.getByRole('checkbox', { name: '1st' }).tap();
  await judgePage.getByText('Awarded 1st place').waitFor();
  await captureAllSizes(judgePage, 'competition-entry', 'judging');
  await sendPlacement(moderator, rivalEntry, 2);
  await sendPlacement(moderator, studentEntry, 3);
  await getButton(judgePage, 'Back').tap();
  await judgePage.getByTestId('podium').last().scrollIntoViewIfNeeded();
  await captureScreenshot(judgePage, 'competition', 'judging');
  await getButton(judgePage, 'Announce results').tap();
  await captureScreenshot(judgePage, 'competition', 'confirm-results');
  await getButton(judgePage, 'Yes, announce them').tap();
  await judgePage.getByText('The results are out!').waitFor();
  await judgePage.close();

  await openAppSignedIn(page, account);
  await openNotifications(page);
  await getButton(page, /^You won 1st place/).waitFor();
  await captureScreenshot(page, 'notifications', 'competition');
  await getButton(page, /^You won 1st place/).tap();
  await page.getByTestId('podium').waitFor();
  await captureAllSizes(page, 'competition', 'results');
  await getButton(page, /^2nd place/).tap();
  await page.getByLabel(/^3D view/).waitFor();
  await captureScreenshot(page, 'competition-entry', 'default');
  await requestApi('POST', '/moderation/decisions', {
    account: moderator,
    body: { targetType: 'entry', targetId: rivalEntry.id, action: 'remove' },
  });
  await page.getByText(/isn’t here any more/).waitFor();
  await captureScreenshot(page, 'competition-entry', 'gone');
});

/** Enters a new student's design in this month's competition. */
async function createClassEntry() {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  const { competitions } = await requestApi('GET', '/competitions', {
    account: student,
  });
  const currentMonth = dayjs().format('YYYY-MM');
  const entry = await enterSampleDesign(
    student,
    competitions.find(({ month }) => month.startsWith(currentMonth)),
    'homework-bot',
    'Robot of doom',
  );
  return { teacher, schoolClass, student, entry };
}

test('a teacher hides an entry', async ({ page }) => {
  const { teacher, entry } = await createClassEntry();
  const entryUrl = `${API_URL}/competition-entries/${entry.id}`;
  const failRequests = await holdThenFailRequests(page, entryUrl);
  await openAppSignedIn(page, teacher);
  await openCompetitions(page);
  await getButton(page, 'Take part').tap();
  await getButton(page, /^Robot of doom by/).tap();
  await captureScreenshot(page, 'competition-entry', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'competition-entry', 'error');
  await page.unroute(entryUrl);
  await getButton(page, 'Try again').tap();
  await page.getByLabel(/^3D view/).waitFor();
  await captureScreenshot(page, 'competition-entry', 'teacher');
  await getButton(page, 'Hide').tap();
  await getButton(page, 'Restore').waitFor();
  await captureScreenshot(page, 'competition-entry', 'teacher-hidden');
});

test('an own entry, hidden and then removed', async ({ page }) => {
  const [moderator, { teacher, schoolClass, student, entry }] =
    await Promise.all([createModerator(), createClassEntry()]);
  const route = `/classes/${schoolClass.id}/hidden-entries/${entry.id}`;
  await requestApi('PUT', route, { account: teacher });
  await openAppAsStudent(page, student);
  await openCompetitions(page);
  await getButton(page, /^(Take part|See the entries)$/)
    .first()
    .tap();
  await page.getByText(/hidden for now/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'competition', 'own-entry-hidden');
  await sendDecision(moderator, 'entry', entry.id, 'remove');
  await page.getByText(/so it was taken down/).waitFor();
  await captureScreenshot(page, 'competition', 'own-entry-removed');
});

test('an incomplete new competition', async ({ page }) => {
  await openAppSignedIn(page, await createModerator());
  await openModeratorCompetitions(page);
  await getButton(page, 'New competition').tap();
  await getField(page, 'Theme').fill('Treehouses');
  await page
    .getByText('Last day for entries')
    .evaluate(element => element.scrollIntoView());
  await captureScreenshot(page, 'edit-competition', 'deadline');
  await getButton(page, 'Save competition').tap();
  await page.getByText(/^Use at least/).waitFor();
  await captureScreenshot(page, 'edit-competition', 'invalid');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').waitFor();
  await captureScreenshot(page, 'edit-competition', 'confirm-discard');
});
