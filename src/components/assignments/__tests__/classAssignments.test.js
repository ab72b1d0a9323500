import { screen, waitFor } from '@testing-library/react-native';
import {
  CLASS_ID,
  getDateAfter,
  renderTeacherRoute,
} from '../../../../dev/fakes/assignmentSetup';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';
import { strings } from '../../../translations';
import { AssignmentsTab } from '../AssignmentsTab';
import { CurrentAssignmentCard } from '../CurrentAssignmentCard';

/** Each assignment's title is its number of days until the due date. */
function renderWithDueDates(Component, dayCounts) {
  const fakeApi = createFakeApi();
  for (const dayCount of dayCounts) {
    fakeApi.database.addAssignment(CLASS_ID, {
      dueDate: getDateAfter(dayCount),
      template: fakeApi.database.addLessonTemplate({ title: String(dayCount) }),
    });
  }
  return renderTeacherRoute({
    fakeApi,
    name: 'Class',
    screens: { Class: () => <Component classId={CLASS_ID} /> },
  });
}

const listDayCounts = () =>
  screen
    .queryAllByTestId('assignment-card')
    .map(({ props }) =>
      parseInt(props['aria-label'] ?? props.accessibilityLabel, 10),
    );

test('the tab lists open assignments from the soonest, then past ones from the newest', async () => {
  await renderWithDueDates(AssignmentsTab, [-9, 7, -2, 0]);
  expect(listDayCounts()).toEqual([0, 7, -2, -9]);
});

test('the empty tab leads to the library', async () => {
  const { press, navigation } = await renderWithDueDates(AssignmentsTab, []);
  await press('Assign a challenge');
  expect(navigation.getCurrentRoute().name).toBe('AssignChallenge');
});

test('an archived class offers no new assignment', async () => {
  await renderTeacherScreen(
    'Class',
    ({ route }) => <AssignmentsTab {...route.params} />,
    { classFields: { isArchived: true } },
  );
  await screen.findByText(strings.assignments.list.empty.title);
  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
});

test.each([
  [[-2, 7, 0], [0]],
  [[-2, -9], [-2]],
  [[], []],
])(
  'of assignments due in %j days, %j is current',
  async (dayCounts, expected) => {
    await renderWithDueDates(CurrentAssignmentCard, dayCounts);
    expect(listDayCounts()).toEqual(expected);
  },
);
