import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  createStudentAssignment,
  getDateAfter,
} from '../../../dev/fakes/assignmentSetup';
import { createFakeSubmission } from '../../../dev/fakes/challengeFixtures';
import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { renderWithNavigation } from '../../../dev/fakes/renderWithNavigation';
import { ChallengeScreen } from '../../screens/ChallengeScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { NextActionCard } from '../../screens/WorldScreen/components/NextActionCard';
import { ChallengesScreen } from '../../screens/ChallengesScreen';

let fakeApi;

function addAssigned(title, dayCount, assignmentFields) {
  return fakeApi.database.addChallenge({
    title,
    slug: title,
    assignment: createStudentAssignment(dayCount, assignmentFields),
  });
}

function markSubmitted(challenge, dayCount = 0) {
  challenge.submission = createFakeSubmission(challenge, {
    submittedAt: new Date(`${getDateAfter(dayCount)}T12:00`).toISOString(),
  });
}

async function renderScreens(screens) {
  await renderWithNavigation({ fakeApi, screens });
  // FlashList finishes loading in an animation frame.
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

const renderChallenges = () => renderScreens({ Challenges: ChallengesScreen });
const getAssignedSection = () => within(screen.getByTestId('assigned-section'));

beforeEach(() => {
  fakeApi = createFakeApi();
  fakeApi.database.addChallenge({ title: 'Daily', slug: 'Daily' });
});

test('the next open assignment has the large card, with its due date', async () => {
  markSubmitted(addAssigned('Bridge', 0));
  addAssigned('Crane', 1);
  await renderChallenges();
  expect(screen.getByTestId('assigned-card')).toHaveTextContent(
    /Due tomorrow.*Crane/,
  );
  expect(screen.getByTestId('today-card')).toBeOnTheScreen();
});

test("an assignment of today's template replaces today's card", async () => {
  addAssigned('Daily', 1);
  await renderChallenges();
  expect(screen.getAllByText('Daily')).toHaveLength(1);
  expect(screen.queryByTestId('today-card')).toBeNull();
});

test('assignments after the third show on request', async () => {
  [1, 2, 3, 4, 5].forEach(number => addAssigned(`Lesson ${number}`, number));
  await renderChallenges();
  expect(screen.queryByText('Lesson 4')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Show 2 more' }));
  expect(getAssignedSection().getByText('Lesson 5')).toBeOnTheScreen();
});

test('an assignment with feedback shows without expanding the list', async () => {
  [1, 2, 3].forEach(number => addAssigned(`Lesson ${number}`, number));
  markSubmitted(addAssigned('Bridge', 0, { feedback: 'Well tested!' }));
  await renderChallenges();
  expect(getAssignedSection().getByText('Teacher’s note')).toBeOnTheScreen();
});

test('an old assignment stays first until it is done, then joins the past challenges', async () => {
  addAssigned('Bridge', -3);
  markSubmitted(addAssigned('Crane', -3), -4);
  await renderChallenges();
  expect(getAssignedSection().getByText('Bridge')).toBeOnTheScreen();
  expect(getAssignedSection().queryByText('Crane')).toBeNull();
  expect(screen.getByText('Crane')).toBeOnTheScreen();
});

test('an assignment that pays no XP shows no reward', async () => {
  addAssigned('Bridge', 1).xpReward = 0;
  addAssigned('Crane', 2).xpReward = 0;
  await renderChallenges();
  expect(getAssignedSection().queryByText(/XP/)).toBeNull();
  expect(getAssignedSection().queryByLabelText(/XP/)).toBeNull();
});

test("the World's card prefers an open assignment", async () => {
  addAssigned('Bridge', 1);
  await renderScreens({ World: NextActionCard });
  expect(
    screen.getByRole('button', { name: 'Due tomorrow: Bridge' }),
  ).toBeOnTheScreen();
});

test('a feedback notification opens the challenge that stands in for the assignment', async () => {
  const { assignment, title, illustrationPath } = addAssigned('Bridge', 1, {
    feedback: 'Try a wider base.',
  });
  fakeApi.database.addNotification({
    type: 'feedback',
    designId: null,
    designTitle: null,
    challenge: { id: assignment.challengeId, title, illustrationPath },
  });
  await renderScreens({
    Notifications: NotificationsScreen,
    Challenge: ChallengeScreen,
  });
  fireEvent.press(
    await screen.findByRole('button', { name: /note about Bridge/ }),
  );
  expect(await screen.findByTestId('feedback')).toHaveTextContent(
    /Ms Okoro saysTry a wider base\./,
  );
});
