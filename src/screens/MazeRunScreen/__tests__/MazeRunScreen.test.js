import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MazeRunScreen } from '..';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { buildSolution, MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { playMaze, reachExit } from '../../../../dev/fakes/playMaze';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';

const START_OPERATION = 'PUT /mazes/{id}/runs/{runId}';
const RESULT_OPERATION = 'PUT /mazes/{id}/runs/{runId}/result';
const RATING_OPERATION = 'PUT /mazes/{id}/rating';

const createRun = timeMs => ({
  timeMs,
  moves: buildSolution(MAZE_LAYOUT, timeMs),
});
const findHeading = name => screen.findByRole('heading', { name });
const getStar = name => screen.getByRole('radio', { name });

/** `prepare(fakeApi, maze)` runs before the first request. */
async function renderMaze({ fields, challengeFields, prepare } = {}) {
  const fakeApi = createFakeApi();
  const maze = fakeApi.database.addMaze(fields);
  const challenge =
    challengeFields && fakeApi.database.addMazeChallenge(maze, challengeFields);
  prepare?.(fakeApi, maze);
  const route = { params: { mazeId: maze.id, mazeChallengeId: challenge?.id } };
  const Screen = ({ navigation }) => (
    <MazeRunScreen navigation={navigation} route={route} />
  );
  const result = await renderWithNavigation({
    screens: { MazeRun: Screen },
    fakeApi,
  });
  return { ...result, maze, challenge };
}

async function finishRun(options) {
  await pressButtons('Run!');
  await playMaze(options);
}

function waitForRequest(fakeApi, operation) {
  return waitFor(() => {
    const [request] = fakeApi.listRequests(operation);
    expect(request).toBeDefined();
    return request;
  });
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }),
);
afterEach(() => jest.useRealTimers());

describe('the start card', () => {
  test("lists the user's row below the fastest five", async () => {
    await renderMaze({
      prepare({ database }, { id }) {
        [1, 2, 3, 4, 5].forEach(seconds =>
          database.addLeaderboardEntry(id, { timeMs: seconds * 1000 }),
        );
        database.addLeaderboardEntry(id, { timeMs: 50_000, isMe: true });
      },
    });
    expect(await screen.findByLabelText('Number 7, You, 0:50.00')).toBeTruthy();
    expect(screen.queryByLabelText(/^Number 6/)).toBeNull();
  });

  test('says when the maze is gone', async () => {
    await renderMaze({
      prepare: ({ database }, { id }) => database.publishedMazes.delete(id),
    });
    expect(await findHeading("This maze isn't here any more")).toBeTruthy();
  });

  test('still opens the maze of a challenge that is gone', async () => {
    await renderMaze({
      challengeFields: {},
      prepare: ({ database }) => database.mazeChallenges.clear(),
    });
    expect(await screen.findByRole('button', { name: 'Run!' })).toBeTruthy();
  });
});

describe('a finished run', () => {
  test('is sent under the id of its start, and joins the leaderboard', async () => {
    const { fakeApi } = await renderMaze();
    await finishRun();
    await findHeading('New personal best!');
    await screen.findByLabelText(/^Number 1, You/);
    const [start] = fakeApi.listRequests(START_OPERATION);
    expect(fakeApi.listRequests(RESULT_OPERATION)).toMatchObject([
      { params: start.params },
    ]);
  });

  test('is sent even if the screen closes during the celebration', async () => {
    const { fakeApi, navigation } = await renderMaze();
    await pressButtons('Run!');
    await reachExit();
    act(() => navigation.goBack());
    const { params } = await waitForRequest(fakeApi, RESULT_OPERATION);
    expect(params).toEqual(fakeApi.listRequests(START_OPERATION)[0].params);
  });

  test('keeps a faster personal best', async () => {
    await renderMaze({ fields: { myBestRun: createRun(1600) } });
    await finishRun({ delayMs: 500 });
    await screen.findByLabelText(/^Your place: No/);
    expect(await findHeading('You made it!')).toBeTruthy();
    expect(screen.getByLabelText('Your best: 0:01.6')).toBeTruthy();
  });

  test('is sent again after a dropped connection', async () => {
    const { fakeApi } = await renderMaze();
    const removeOverride = fakeApi.override(RESULT_OPERATION, () => null);
    await finishRun();
    await screen.findByText(/Your time is safe/);
    removeOverride();
    await pressButtons('Send my time now');
    expect(await findHeading('New personal best!')).toBeTruthy();
  });

  test("shows the server's refusal, and cannot be sent to a friend", async () => {
    const { fakeApi } = await renderMaze();
    fakeApi.override(RESULT_OPERATION, () =>
      createErrorReply(422, 'invalid_run', "That run can't count."),
    );
    await finishRun();
    await screen.findByText("That run can't count.");
    expect(await findHeading("This run didn't count")).toBeTruthy();
    expect(
      screen.getByRole('button', { name: 'Send to a friend' }),
    ).toBeDisabled();
  });

  test('beats a challenge, and its rematch goes to that friend with that run', async () => {
    const { fakeApi, challenge } = await renderMaze({
      challengeFields: {},
      prepare: ({ database }) => database.addFriend(),
    });
    await finishRun();
    await findHeading('Challenge beaten!');
    await pressButtons('Rematch', 'Send challenge');
    const { body } = await waitForRequest(fakeApi, 'PUT /maze-challenges/{id}');
    const [{ params }] = fakeApi.listRequests(RESULT_OPERATION);
    expect(body).toMatchObject({
      toUserId: challenge.friend.id,
      runId: params.runId,
    });
  });

  test('takes no credit for a challenge that an earlier run beat', async () => {
    const { fakeApi, challenge } = await renderMaze({
      challengeFields: { targetMs: 1200 },
    });
    await pressButtons('Run!');
    fakeApi.override(RESULT_OPERATION, async (request, runRoute) => {
      const { body } = await runRoute();
      const mazeChallenge = { ...challenge, status: 'beaten', resultMs: 1100 };
      return { body: { ...body, mazeChallenge } };
    });
    await playMaze();
    expect(await findHeading('New personal best!')).toBeTruthy();
  });

  test('misses a challenge with a faster target', async () => {
    await renderMaze({ challengeFields: { targetMs: 1200 } });
    await finishRun();
    expect(await screen.findByText('Not this time')).toBeTruthy();
  });
});

describe('the rating', () => {
  const fields = {
    myBestRun: createRun(9000),
    myStars: 2,
    ratingAverage: 2,
    ratingCount: 1,
  };

  test('can be changed', async () => {
    await renderMaze({ fields });
    fireEvent.press(getStar('5 stars'));
    expect(await screen.findByLabelText('1 rating: 5.0')).toBeTruthy();
  });

  test('reverts when the request fails', async () => {
    const { fakeApi } = await renderMaze({ fields });
    fakeApi.override(RATING_OPERATION, () => null);
    fireEvent.press(getStar('5 stars'));
    await waitForRequest(fakeApi, RATING_OPERATION);
    await waitFor(() => expect(getStar('2 stars')).toBeChecked());
  });

  test("is not offered on the user's own maze", async () => {
    await renderMaze({ fields: { ...fields, isOwn: true } });
    await findHeading('Twisty Garden');
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('the options', () => {
  test('report the maze', async () => {
    const { fakeApi, maze } = await renderMaze();
    await pressButtons('Report or block', 'Report maze');
    fireEvent.press(await screen.findByRole('radio', { name: "It's rude" }));
    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
    await findHeading('Thank you for telling us');
    const { body } = await waitForRequest(fakeApi, 'POST /reports');
    expect(body).toEqual({
      targetType: 'maze',
      targetId: maze.id,
      reason: 'rude',
    });
  });

  test('let a moderator feature the maze', async () => {
    const { fakeApi, maze } = await renderMaze({
      fields: { permissions: { canModerate: true, canFeature: true } },
    });
    await pressButtons('Moderate', 'Add to Featured');
    const { params } = await waitForRequest(
      fakeApi,
      'PUT /moderation/mazes/{id}/feature',
    );
    expect(params.id).toBe(maze.id);
  });

  test("let the class's teacher hide the maze", async () => {
    const { fakeApi, maze } = await renderMaze({
      fields: { permissions: { hideClassId: 'class-1' } },
    });
    await pressButtons('Teacher options', 'Hide this maze', 'Yes, hide it');
    const operation = fakeApi.operations.find(name =>
      /^PUT .*hidden-mazes/.test(name),
    );
    const { params } = await waitForRequest(fakeApi, operation);
    expect(Object.values(params)).toEqual(['class-1', maze.id]);
  });
});
