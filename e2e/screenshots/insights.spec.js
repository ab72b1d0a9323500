import {
  API_URL,
  captureAllSizes,
  captureScreenshot,
  getButton,
  getField,
  goOffline,
  holdThenFailRequests,
  openAppSignedIn,
  selectTab,
  test,
} from '../support';
import { createClass, createTeacher, joinClass } from '../support/classes';
import { openPrintSheet, openSeededClass } from '../support/insights';
import { openClassDashboard } from '../support/teaching';

const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

test('insights and print files of the seeded class', async ({ page }) => {
  await openSeededClass(page);
  await page.getByTestId('student-row').first().waitFor();
  await captureAllSizes(page, 'class', 'seeded');
  await selectTab(page, 'Insights');
  await page.getByText('Weekly activity').waitFor();
  await captureAllSizes(page, 'insights', 'activity');
  await scrollToText(page, 'May need help');
  await captureScreenshot(page, 'insights', 'help');
  await scrollToText(page, 'Completion by assignment');
  await captureScreenshot(page, 'insights', 'completion');
  await page.getByRole('radio', { name: 'England' }).tap();
  await scrollToText(page, 'Curriculum coverage');
  await captureAllSizes(page, 'insights', 'coverage');

  const detailResponse = page.waitForResponse(
    response =>
      /\/assignments\/[\w-]+$/.test(response.url()) &&
      response.request().method() === 'GET',
  );
  await openPrintSheet(page, 'A bridge for a toy car');
  const { students } = await (await detailResponse).json();
  await captureScreenshot(page, 'class-print', 'form');
  await getField(page, 'Maximum size (optional)').fill('0');
  await getButton(page, 'Make ZIP').tap();
  await captureScreenshot(page, 'class-print', 'invalid-size');

  const failDownload = await holdThenFailRequests(
    page,
    `${API_URL}${students[9].submission.design.scenePath}`,
  );
  await getField(page, 'Maximum size (optional)').fill('80');
  await getButton(page, 'Make ZIP').tap();
  await page.getByText('Model 10 of 25…').waitFor();
  await captureScreenshot(page, 'class-print', 'progress');
  failDownload();
  await getButton(page, 'Share ZIP').waitFor();
  await captureAllSizes(page, 'class-print', 'results');
});

test('insights of a new class', async ({ page }) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const url = `${API_URL}/classes/${schoolClass.id}/insights`;
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  const failRequests = await holdThenFailRequests(page, url);
  await selectTab(page, 'Insights');
  await captureScreenshot(page, 'insights', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'insights', 'error');
  await page.unroute(url);
  await getButton(page, 'Try again').tap();
  await page.getByText('Your charts start here').waitFor();
  await captureScreenshot(page, 'insights', 'empty');

  await joinClass(schoolClass);
  await page.getByText('Everyone is keeping up.').waitFor();
  await captureScreenshot(page, 'insights', 'no-activity');
  await goOffline(page);
  await captureScreenshot(page, 'insights', 'offline');
});
