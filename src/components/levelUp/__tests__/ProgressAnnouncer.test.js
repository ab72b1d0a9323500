import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState, Modal } from 'react-native';
import * as Reanimated from 'react-native-reanimated';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { acquireCelebrationHold } from '../../../hooks/useCelebrationHold';
import { challengeResultHolds } from '../../../hooks/useXpToasts';
import { createEmptyScene } from '../../../modeling/scene';
import { showToast } from '../../toast';
import { ProgressAnnouncer } from '../ProgressAnnouncer';
import { CELEBRATION_DELAY_MS } from '../useCelebrationSchedule';
import { TOAST_INTERVAL_MS } from '../useToastQueue';

jest.mock('lottie-react-native', () => 'LottieView');
jest.mock('../../toast');
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(() => false),
}));

const USER_ID = randomUUID();
const EARNED = { progress: 1, awardedAt: '2027-01-05T10:00:00Z' };

function renderAnnouncer(user, options) {
  return renderWithNavigation({
    overlay: <ProgressAnnouncer />,
    user: user && { id: USER_ID, ...user },
    ...options,
  });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderCelebration(fromLevel, toLevel) {
  const result = await renderAnnouncer({
    level: toLevel,
    celebratedLevel: fromLevel,
  });
  await advanceTime(CELEBRATION_DELAY_MS);
  await advanceTime(1000);
  return result;
}

async function closeCelebration(buttonName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(1000);
}

/** Uploads a new design, which the server answers with 10 XP and `userFields`. */
async function earnFirstSaveXp({ fakeApi, getServices }, userFields) {
  fakeApi.overrideOnce('PUT /designs/{id}', (request, runRoute) => {
    const user = fakeApi.database.addUser({ ...request.user, ...userFields });
    return { body: { ...runRoute().body, xpAwarded: 10, user } };
  });
  const scene = { ...createEmptyScene('blocker'), voxelRuns: [[3, 10]] };
  const design = { id: randomUUID(), module: 'blocker', title: 'Hut', scene };
  await act(async () => {
    await getServices().library.saveDesign(design, { shouldUpload: true });
    await getServices().waitUntilIdle();
  });
  await advanceTime(10);
}

function listToastMessages() {
  return showToast.mock.calls.map(([toast]) => toast.message);
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  showToast.mockClear();
  Reanimated.useReducedMotion.mockReturnValue(false);
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('celebration', () => {
  test('shows the level and its reward', async () => {
    await renderCelebration(1, 2);

    expect(screen.getByText('Level 2!')).toBeOnTheScreen();
    expect(screen.getByText('Puppy')).toBeOnTheScreen();
  });

  test('does not reopen after an offline restart', async () => {
    const { platform, fakeApi, unmount } = await renderAnnouncer({
      level: 2,
      celebratedLevel: 1,
    });
    fakeApi.isOffline = true;
    await advanceTime(CELEBRATION_DELAY_MS);
    await advanceTime(1000);
    expect(screen.getByText('Level 2!')).toBeOnTheScreen();
    unmount();

    await renderAnnouncer(null, { platform, fakeApi });
    await advanceTime(2 * CELEBRATION_DELAY_MS);

    expect(screen.queryByText('Level 2!')).toBeNull();
  });

  test('waits for a full delay after the last hold', async () => {
    const releaseHold = acquireCelebrationHold();
    await renderCelebration(1, 2);
    act(releaseHold);
    await advanceTime(CELEBRATION_DELAY_MS / 4);
    let releaseNextHold;
    act(() => {
      releaseNextHold = acquireCelebrationHold();
    });
    await advanceTime(2 * CELEBRATION_DELAY_MS);
    expect(screen.queryByText('Level 2!')).toBeNull();

    act(releaseNextHold);
    await advanceTime(CELEBRATION_DELAY_MS);

    expect(screen.getByText('Level 2!')).toBeOnTheScreen();
  });

  test('does not open in the background', async () => {
    AppState.currentState = 'background';
    await renderCelebration(1, 2);

    expect(screen.queryByText('Level 2!')).toBeNull();
  });

  test('offers every reward of several levels, starting with a usable tool', async () => {
    await renderCelebration(3, 7);

    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(screen.getByRole('radio', { name: 'Hole cutter' })).toBeChecked();
    fireEvent.press(screen.getByRole('radio', { name: 'Dolphin' }));
    expect(screen.getByRole('button', { name: 'See it' })).toBeOnTheScreen();
  });

  test('Try it starts a design with the tool', async () => {
    const { navigation } = await renderCelebration(4, 5);
    await closeCelebration('Try it');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Editor',
      params: { module: 'blocker', isNew: true, initialToolId: 'mirror' },
    });
  });

  test('Try it keeps an open design', async () => {
    const { navigation } = await renderCelebration(7, 8);
    act(() =>
      navigation.navigate('Editor', {
        designId: 'open-design',
        module: 'blocker',
      }),
    );
    const { key } = navigation.getCurrentRoute();
    await closeCelebration('Try it');

    expect(navigation.getCurrentRoute()).toMatchObject({
      key,
      params: { designId: 'open-design', initialToolId: 'boxFill' },
    });
  });

  test('See it returns to the World from a stack screen', async () => {
    const { navigation } = await renderCelebration(1, 2);
    act(() => navigation.navigate('XpHistory'));
    await closeCelebration('See it');

    expect(navigation.getCurrentRoute().name).toBe('World');
    expect(navigation.getRootState().routes).toHaveLength(1);
  });

  test.each([
    ['a title', 14, 15],
    ['a level without a reward', 20, 21],
  ])('has one button for %s', async (_, fromLevel, toLevel) => {
    await renderCelebration(fromLevel, toLevel);

    expect(screen.getByRole('button')).toHaveAccessibleName('Keep going');
  });

  test("closes on Android's back button", async () => {
    await renderCelebration(1, 2);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime(1000);

    expect(screen.queryByText('Level 2!')).toBeNull();
  });

  test.each([
    [false, true],
    [true, false],
  ])('with reduced motion %s, autoPlay is %s', async (isReduced, autoPlay) => {
    Reanimated.useReducedMotion.mockReturnValue(isReduced);
    await renderCelebration(1, 2);

    expect(screen.UNSAFE_getByType('LottieView').props.autoPlay).toBe(autoPlay);
  });
});

describe('toasts', () => {
  test('a level-up has a toast before its celebration', async () => {
    const app = await renderAnnouncer({ xp: 90, xpIntoLevel: 90 });
    await earnFirstSaveXp(app, { xp: 100, xpIntoLevel: 0, level: 2 });

    expect(listToastMessages()).toEqual(['+10 XP. You reached level 2!']);
    await advanceTime(CELEBRATION_DELAY_MS);
    expect(screen.getByText('Level 2!')).toBeOnTheScreen();
  });

  test('a new badge follows the XP toast, once', async () => {
    const app = await renderAnnouncer({});
    app.fakeApi.database.getProgress(USER_ID).badges = { first_design: EARNED };
    await earnFirstSaveXp(app, { xp: 10, xpIntoLevel: 10 });
    expect(listToastMessages()).toEqual(['+10 XP for a new design!']);

    await advanceTime(TOAST_INTERVAL_MS);
    await earnFirstSaveXp(app, { xp: 20, xpIntoLevel: 20 });
    await advanceTime(TOAST_INTERVAL_MS);
    await advanceTime(TOAST_INTERVAL_MS);

    expect(listToastMessages()).toEqual([
      '+10 XP for a new design!',
      'New badge: First Design!',
      '+10 XP for a new design!',
    ]);
  });

  test('badges earned before the first sign-in on a device are not announced', async () => {
    const fakeApi = createFakeApi();
    fakeApi.database.getProgress(USER_ID).badges = { first_design: EARNED };
    await renderAnnouncer({}, { fakeApi });
    await advanceTime(TOAST_INTERVAL_MS);

    expect(fakeApi.listRequests('GET /me/badges')).not.toEqual([]);
    expect(showToast).not.toHaveBeenCalled();
  });

  test('a toast waits for the hand-in result to close', async () => {
    const releaseResult = challengeResultHolds.acquireHold();
    const app = await renderAnnouncer({});
    await earnFirstSaveXp(app, { xp: 10, xpIntoLevel: 10 });
    expect(showToast).not.toHaveBeenCalled();

    act(releaseResult);

    await waitFor(() =>
      expect(listToastMessages()).toEqual(['+10 XP for a new design!']),
    );
  });
});
