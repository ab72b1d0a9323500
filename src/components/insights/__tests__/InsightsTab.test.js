import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeMaker } from '../../../../dev/fakes/fakeGalleryRoutes';
import { FAKE_STUDENT_CSV } from '../../../../dev/fakes/fakeInsightRoutes';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';
import { InsightsTab } from '../InsightsTab';

const STUDENT = { ...createFakeMaker(), label: 'Zoë' };
const INSIGHTS = {
  studentCount: 5,
  weeks: [
    { startDate: '2020-06-08', activeStudentCount: 4, submissionCount: 3 },
  ],
  assignments: [
    {
      id: 'a',
      title: 'Key tag',
      dueDate: '2020-06-12',
      submittedCount: 3,
      inProgressCount: 0,
      lateCount: 2,
      notStartedCount: 0,
    },
  ],
  coverage: [
    { framework: 'topics', name: 'Toys', studentCount: 3 },
    { framework: 'england', name: 'Evaluate', studentCount: 0 },
  ],
  studentsNeedingHelp: [
    { student: STUDENT, reasons: [{ type: 'overdue', count: 1 }] },
  ],
};

const renderTab = (insights, classFields) =>
  renderTeacherScreen(
    'Class',
    ({ route }) => <InsightsTab {...route.params} />,
    {
      classFields,
      setUpApi: ({ database }) => Object.assign(database.insights, insights),
    },
  );

test('each chart has its figures as accessible text', async () => {
  await renderTab(INSIGHTS);
  expect(
    await screen.findByLabelText(
      'Week of 8 June: 4 active students, 3 handed in',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Key tag, 3 submitted, .*, 2 late$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Toys: 3 of 5 students')).toBeOnTheScreen();
});

test('coverage switches to another curriculum', async () => {
  await renderTab(INSIGHTS);
  fireEvent.press(await screen.findByRole('radio', { name: 'England' }));
  expect(screen.getByLabelText('Evaluate: 0 of 5 students')).toBeOnTheScreen();
  expect(screen.queryByText('Toys')).toBeNull();
});

test('a student who may need help opens their page', async () => {
  const { navigation } = await renderTab(INSIGHTS);
  await pressButtons('Zoë, 1 assignment overdue');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Student',
    params: { userId: STUDENT.id },
  });
});

test('a class without students leads to the join code', async () => {
  const { navigation } = await renderTab({});
  await screen.findByText('Your charts start here');
  fireEvent.press(screen.getByRole('button'));
  expect(navigation.getCurrentRoute().name).toBe('JoinCode');
});

test('the CSV is shared unchanged, under a safe name', async () => {
  const { platform } = await renderTab(INSIGHTS, { name: '=Year 4/<b>Zoë' });
  await pressButtons('Export table (CSV)');
  await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));
  expect(platform.sharedFiles[0]).toMatchObject({
    fileName: 'Year-4-b-Zoë-students.csv',
    bytes: FAKE_STUDENT_CSV,
  });
});

test('a failed share is reported', async () => {
  const { platform } = await renderTab(INSIGHTS);
  platform.faults.shareOutcome = 'share_failed';
  await pressButtons('Export table (CSV)');
  expect(await screen.findByText(/table couldn't be shared/)).toBeOnTheScreen();
});
