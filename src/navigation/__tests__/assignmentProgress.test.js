import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CLASS_ID,
  getDateAfter,
  renderTeacherRoute,
} from '../../../dev/fakes/assignmentSetup';
import { createFakeStudentProgress } from '../../../dev/fakes/fakeAssignmentRoutes';
import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { StudentWorkScreen } from '../../screens/StudentWorkScreen';
import { AssignmentScreen } from '../../screens/AssignmentScreen';

const PUT_FEEDBACK =
  'PUT /classes/{id}/assignments/{assignmentId}/feedback/{userId}';

let fakeApi;
let assignment;

const renderAssignment = () =>
  renderTeacherRoute({
    fakeApi,
    name: 'Assignment',
    params: { assignmentId: assignment.id },
    screens: { Assignment: AssignmentScreen, StudentWork: StudentWorkScreen },
  });

async function typeFeedback(body) {
  const { press } = await renderAssignment();
  await press(/^Ada, /);
  await press('Send feedback');
  fireEvent.changeText(screen.getByLabelText('Your message'), body);
  return press;
}

beforeEach(() => {
  fakeApi = createFakeApi();
  assignment = fakeApi.database.addAssignment(CLASS_ID, {
    students: [
      createFakeStudentProgress({
        label: 'Ada',
        status: 'submitted',
        submission: { reflection: { presetIds: ['proud'], text: '' } },
      }),
      createFakeStudentProgress({ displayName: 'Sunny Fox', status: 'late' }),
    ],
  });
});

test('groups students by status, the late ones first', async () => {
  await renderAssignment();
  const headings = screen.getAllByRole('heading', { name: / · 1$/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'Late · 1',
    'Submitted · 1',
  ]);
  expect(screen.getByTestId('status-group-late')).toHaveTextContent(
    /Sunny Fox/,
  );
});

test('changes the due date', async () => {
  const { press } = await renderAssignment();
  await press('Change the due date');
  await press('Tomorrow', 'radio');
  await press(/^Move to /);
  expect(assignment.dueDate).toBe(getDateAfter(1));
  expect(await screen.findByText(/Due tomorrow/)).toBeOnTheScreen();
});

test('withdraws after a confirmation and returns to the class', async () => {
  const { press, navigation } = await renderAssignment();
  await press('Withdraw the assignment');
  expect(fakeApi.database.assignments.size).toBe(1);
  await press('Withdraw');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Class'));
  expect(fakeApi.database.assignments.size).toBe(0);
});

test('says when the assignment is gone', async () => {
  fakeApi.database.assignments.clear();
  await renderAssignment();
  expect(screen.getByText('This isn’t here any more')).toBeOnTheScreen();
});

test("steps to the next student's goals and reflection", async () => {
  const { press } = await renderAssignment();
  await press(/^Sunny Fox, /);
  await press('Next student');
  expect(screen.getByTestId('student-work-screen')).toHaveTextContent(
    /Ada.*3 of 3 goals.*I'm proud of it/,
  );
});

test('sends typed feedback with an added phrase', async () => {
  const press = await typeFeedback('Lovely.');
  await press(/^I like how you tested/);
  await press('Send');
  expect(await screen.findByTestId('feedback')).toHaveTextContent(
    /Lovely\. I like how you tested/,
  );
});

test('refuses empty feedback without a request', async () => {
  const press = await typeFeedback('  ');
  await press('Send');
  expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
  expect(fakeApi.listRequests(PUT_FEEDBACK)).toEqual([]);
});

test('keeps feedback that failed to send when the sheet reopens', async () => {
  fakeApi.overrideOnce(PUT_FEEDBACK, () => null);
  const press = await typeFeedback('Lovely.');
  await press('Send');
  expect(screen.getByText(/didn't go through/)).toBeOnTheScreen();
  await press('Close');
  await press('Send feedback');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Lovely.');
});
