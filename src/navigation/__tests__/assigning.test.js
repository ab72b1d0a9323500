import { screen, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import {
  CLASS_ID,
  getDateAfter,
  renderTeacherRoute,
} from '../../../dev/fakes/assignmentSetup';
import { createErrorReply } from '../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { LessonPlanScreen } from '../../screens/LessonPlanScreen';
import { UnitScreen } from '../../screens/UnitScreen';
import { AssignChallengeScreen } from '../../screens/AssignChallengeScreen';

const PUT_ASSIGNMENT = 'PUT /classes/{id}/assignments/{assignmentId}';

let fakeApi;
let bookend;
let crane;

const renderLibrary = () =>
  renderTeacherRoute({
    fakeApi,
    name: 'AssignChallenge',
    screens: {
      AssignChallenge: AssignChallengeScreen,
      LessonPlan: LessonPlanScreen,
      Unit: UnitScreen,
    },
  });
const listBodies = operation =>
  fakeApi.listRequests(operation).map(({ body }) => body);
const countTemplateRows = () =>
  within(screen.getByTestId('template-list')).queryAllByRole('button').length;

beforeEach(() => {
  fakeApi = createFakeApi();
  bookend = fakeApi.database.addLessonTemplate();
  crane = fakeApi.database.addLessonTemplate({
    title: 'A crane',
    difficulty: 'hard',
    curriculumTag: 'Transport',
  });
});

test("today's challenge is due in a week by default, and assigning returns to the class", async () => {
  const { press, navigation } = await renderLibrary();
  await press('Assign today’s challenge');
  await press(/^Assign for /);
  expect(listBodies(PUT_ASSIGNMENT)).toEqual([
    { templateId: bookend.id, dueDate: getDateAfter(7) },
  ]);
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Class'));
});

test('a day of a later month can be the due date', async () => {
  const day = dayjs().add(7, 'day').add(1, 'month').date(15);
  const { press } = await renderLibrary();
  await press('Assign today’s challenge');
  await press('Next month');
  await press(day.format('dddd D MMMM'), 'radio');
  await press(/^Assign for /);
  expect(listBodies(PUT_ASSIGNMENT)[0].dueDate).toBe(day.format('YYYY-MM-DD'));
});

test('a retry after a dropped connection repeats the assignment id', async () => {
  fakeApi.overrideOnce(PUT_ASSIGNMENT, () => null);
  const { press } = await renderLibrary();
  await press('Assign today’s challenge');
  await press(/^Assign for /);
  expect(screen.getByText(/didn't go through/)).toBeOnTheScreen();
  await press(/^Assign for /);
  const [first, second] = fakeApi.listRequests(PUT_ASSIGNMENT);
  expect(second.params).toEqual(first.params);
});

test('an assigned template leads to its progress', async () => {
  const { id } = fakeApi.database.addAssignment(CLASS_ID, {
    template: bookend,
  });
  const { press, navigation } = await renderLibrary();
  await press('See progress');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Assignment',
    params: { assignmentId: id },
  });
});

test('filters combine, and can be cleared when nothing matches', async () => {
  const { press } = await renderLibrary();
  await press('Hard', 'checkbox');
  expect(countTemplateRows()).toBe(1);
  await press('Structures', 'checkbox');
  expect(countTemplateRows()).toBe(0);
  await press('Clear the filters');
  expect(countTemplateRows()).toBe(2);
});

test("a lesson plan has the template's content and its difficulty's rubric", async () => {
  const { press } = await renderLibrary();
  await press(/^A crane, /);
  const plan = screen.getByTestId('lesson-plan-screen');
  for (const expectedText of [
    crane.learningObjective,
    crane.discussionQuestions[2],
    'AC9TDE4P02',
    crane.person.quote,
    'Spots needs that conflict and plans a trade-off.',
  ]) {
    expect(plan).toHaveTextContent(expectedText, { exact: false });
  }
  expect(screen.getAllByTestId('lesson-step')).toHaveLength(5);
});

test('a unit is assigned in one request', async () => {
  fakeApi.database.addLessonUnit([bookend, crane]);
  const { press } = await renderLibrary();
  await press(/^Standing up, /);
  await press('Assign all six lessons');
  await press('Tomorrow', 'radio');
  await press(/^Assign from /);
  expect(listBodies('PUT /classes/{id}/units/{unitId}')).toEqual([
    { firstDueDate: getDateAfter(1) },
  ]);
});

test('a library that fails to load can be retried', async () => {
  fakeApi.overrideOnce('GET /lesson-library', () =>
    createErrorReply(400, 'bad_request'),
  );
  const { press } = await renderLibrary();
  await press('Try again');
  expect(countTemplateRows()).toBe(2);
});
