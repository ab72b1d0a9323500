import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import {
  runUntilIdle,
  saveChallengeDesign,
  submitChallengeDesign,
} from '../../../../dev/fakes/challengeSetup';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { ChallengesScreen } from '..';

const USER_ID = '0c9a3c1e-52b7-4f0a-8d55-6e1f2a7b9c10';
const mockNavigate = jest.fn();

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ navigate: mockNavigate }),
  useIsFocused: () => true,
  useScrollToTop: () => {},
}));

let fakeApi;
let today;
let bridge;
let mug;

function addChallenge(title, daysAgo, fields) {
  const date = dayjs().subtract(daysAgo, 'day').format('YYYY-MM-DD');
  return fakeApi.database.addChallenge({ title, date, ...fields });
}

async function renderChallenges() {
  const { getServices } = await renderWithProviders(<ChallengesScreen />, {
    fakeApi,
    user: { id: USER_ID },
  });
  // FlashList finishes loading in an animation frame.
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  return getServices();
}

const getButton = name => screen.getByRole('button', { name });
const queryButton = name => screen.queryByRole('button', { name });
const selectFilter = name =>
  fireEvent.press(screen.getByRole('radio', { name }));

beforeEach(() => {
  mockNavigate.mockClear();
  fakeApi = createFakeApi();
  today = addChallenge('A bookend', 0);
  bridge = addChallenge('A bridge', 1, { difficulty: 'hard', xpReward: 150 });
  mug = addChallenge('A mug', 2);
});

test("today's card opens its challenge", async () => {
  await renderChallenges();
  expect(screen.getByText(today.brief)).toBeOnTheScreen();
  fireEvent.press(getButton('Start designing'));
  expect(mockNavigate).toHaveBeenCalledWith('Challenge', {
    challengeId: today.id,
  });
});

test('a row names its day, module, difficulty, XP and state', async () => {
  await renderChallenges();
  fireEvent.press(
    getButton('A bridge, Yesterday, Blocker, Hard, +150 XP, Not started'),
  );
  expect(mockNavigate).toHaveBeenCalledWith('Challenge', {
    challengeId: bridge.id,
  });
});

test('the count includes today and the past, with or without a star', async () => {
  fakeApi.database.addSubmission(USER_ID, today);
  fakeApi.database.addSubmission(USER_ID, bridge);
  fakeApi.database.addSubmission(USER_ID, mug, { hasStar: false });
  await renderChallenges();
  expect(screen.getByText('3 done')).toBeOnTheScreen();
  expect(getButton(/^A bridge.*Starred$/)).toBeOnTheScreen();
  expect(getButton(/^A mug.*Done$/)).toBeOnTheScreen();
  expect(getButton('See how you did')).toBeOnTheScreen();
});

test('the completion filter splits the rows', async () => {
  fakeApi.database.addSubmission(USER_ID, bridge);
  await renderChallenges();
  selectFilter('Done');
  expect(getButton(/^A bridge/)).toBeOnTheScreen();
  expect(queryButton(/^A mug/)).toBeNull();
  selectFilter('To do');
  expect(getButton(/^A mug/)).toBeOnTheScreen();
  expect(queryButton(/^A bridge/)).toBeNull();
});

test('an empty filter offers to show all', async () => {
  await renderChallenges();
  selectFilter('Done');
  expect(screen.getByText('None finished yet')).toBeOnTheScreen();
  fireEvent.press(getButton('Show all'));
  expect(getButton(/^A mug/)).toBeOnTheScreen();
});

test('the only module filter is the one in the data, and it toggles', async () => {
  await renderChallenges();
  fireEvent.press(screen.getByRole('checkbox'));
  expect(
    screen.getByRole('checkbox', { name: 'Only Blocker challenges' }),
  ).toBeChecked();
  fireEvent.press(screen.getByRole('checkbox'));
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a row in progress reopens its design with one tap', async () => {
  const designId = await saveChallengeDesign(await renderChallenges(), bridge);
  fireEvent.press(getButton('Keep building A bridge'));
  expect(mockNavigate).toHaveBeenCalledWith(
    'Editor',
    expect.objectContaining({ designId, challengeId: bridge.id }),
  );
});

test('offline, the list stays and a submission waits to upload', async () => {
  const services = await renderChallenges();
  fakeApi.isOffline = true;
  await submitChallengeDesign(services, bridge);
  expect(screen.getByText(/You can still build/)).toBeOnTheScreen();
  expect(getButton(/^A bridge.*Waiting to upload$/)).toBeOnTheScreen();
});

test('a refused submission shows its message, and a retry hands it in', async () => {
  const services = await renderChallenges();
  fakeApi.overrideOnce('PUT /challenges/{id}/submission', () =>
    createErrorReply(409, 'challenge_not_open', "It isn't open yet."),
  );
  await submitChallengeDesign(services, bridge);
  expect(screen.getByText("It isn't open yet.")).toBeOnTheScreen();

  await runUntilIdle(services, () =>
    fireEvent.press(getButton('Try handing in A bridge again')),
  );
  expect(screen.queryByText("It isn't open yet.")).toBeNull();
  expect(getButton(/^A bridge.*Starred$/)).toBeOnTheScreen();
});

test('pulling down fetches the list again', async () => {
  const services = await renderChallenges();
  addChallenge('A rocket', 3);
  await runUntilIdle(services, () =>
    fireEvent(screen.getByTestId('challenge-list'), 'refresh'),
  );
  expect(getButton(/^A rocket/)).toBeOnTheScreen();
});

test('a skeleton shows until the list arrives', async () => {
  fakeApi.override('GET /challenges', () => new Promise(() => {}));
  await renderChallenges();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const removeOverride = fakeApi.override('GET /challenges', () =>
    createErrorReply(422, 'validation_failed'),
  );
  const services = await renderChallenges();
  expect(screen.getByText(/couldn't be loaded/)).toBeOnTheScreen();
  removeOverride();
  await runUntilIdle(services, () => fireEvent.press(getButton('Try again')));
  expect(getButton('Start designing')).toBeOnTheScreen();
});

test('offline with no cache says to go online once', async () => {
  fakeApi.isOffline = true;
  await renderChallenges();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('the link opens the page about design thinking', async () => {
  await renderChallenges();
  fireEvent.press(getButton('Think like a designer'));
  expect(mockNavigate).toHaveBeenCalledWith('DesignThinking');
});
