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

  await openPrintSheet(page, 'A bridge for a toy car');
  await captureScreenshot(page, 'class-print', 'form');
  await getField(page, 'Maximum size (optional)').fill('0');
  await getButton(page, 'Make ZIP').tap();
  await captureScreenshot(page, 'class-print', 'invalid-size');

  // The tenth download waits, and then fails.
  let requestCount = 0;
  let failDownload;
  const failure = new Promise(resolve => {
    failDownload = resolve;
  });
  await page.route(`${API_URL}/media/*`, async route => {
    requestCount += 1;
    await (requestCount === 10
      ? failure.then(() => route.abort())
      : route.fallback());
  });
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
