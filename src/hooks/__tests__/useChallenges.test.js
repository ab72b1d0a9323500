import { randomUUID } from 'node:crypto';

import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { createScene } from '../../../dev/fakes/createTestDevice';
import { useChallenge } from '../useChallenge';
import { useChallengeActions } from '../useChallengeActions';
import { useChallenges } from '../useChallenges';
import { useDesignLibrary } from '../useDesignLibrary';
import { useEditorNavigation } from '../useEditorNavigation';
import { useChallengeDraft } from '../useChallengeDraft';
import { useSession } from '../useSession';
import { useSubmissions } from '../useSubmissions';
import {
  renderDataHook,
  returnToForeground,
  runAndFlush,
} from './renderDataHook';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ navigate: mockNavigate }),
}));

const TUESDAY_NOON = new Date(2027, 0, 5, 12);
const WEDNESDAY_NOON = new Date(2027, 0, 6, 12);

let fakeApi;
let monday;
let tuesday;
let wednesday;
let app;

const getEditorParams = () => mockNavigate.mock.lastCall?.[1];
const listIds = challenges => challenges.map(({ id }) => id);

function useHooks() {
  return {
    ...useChallenges(),
    mondayView: useChallenge(monday.id),
    library: useDesignLibrary(),
    actions: useChallengeActions(),
    session: useSession(),
    submissions: useSubmissions(),
    editor: useEditorNavigation(),
    draft: useChallengeDraft(getEditorParams()?.designId),
  };
}

async function saveLinkedDesign(challenge, id = randomUUID()) {
  const design = {
    id,
    module: 'blocker',
    title: 'Bookend',
    scene: createScene(2),
    challengeId: challenge.id,
  };
  await runAndFlush(() => app.current.library.saveDesign(design));
  return id;
}

async function submitToday() {
  const designId = await saveLinkedDesign(tuesday);
  const results = tuesday.criteria.map(({ id }) => ({
    criterionId: id,
    isMet: true,
  }));
  await runAndFlush(() =>
    app.current.actions.submitChallenge({
      challenge: tuesday,
      designId,
      results,
    }),
  );
}

beforeEach(() => {
  jest.useFakeTimers({
    now: TUESDAY_NOON,
    advanceTimers: 5,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  mockNavigate.mockClear();
  fakeApi = createFakeApi();
  [monday, tuesday, wednesday] = ['2027-01-04', '2027-01-05', '2027-01-06'].map(
    date => fakeApi.database.addChallenge({ date }),
  );
});

afterEach(() => jest.useRealTimers());

test('with nothing cached, offline is an error until a refresh succeeds', async () => {
  fakeApi.isOffline = true;
  app = await renderDataHook(useHooks, { fakeApi });
  expect(app.current).toMatchObject({
    today: null,
    isLoading: false,
    error: { isNetworkFailure: true },
  });
  fakeApi.isOffline = false;
  await runAndFlush(app.current.refresh);
  expect(app.current).toMatchObject({ today: { id: tuesday.id }, error: null });
});

test('every page of past challenges is listed', async () => {
  for (let year = 1960; year < 2020; year += 1) {
    fakeApi.database.addChallenge({ date: `${year}-01-01` });
  }
  app = await renderDataHook(useHooks, { fakeApi });
  expect(app.current.past).toHaveLength(61);
});

describe('with a cached list', () => {
  beforeEach(async () => {
    app = await renderDataHook(useHooks, { fakeApi });
  });

  test('it opens from repeated offline starts, after every retry has failed', async () => {
    fakeApi.isOffline = true;
    await app.restart();
    await runAndFlush(() => jest.advanceTimersByTimeAsync(10000));
    await saveLinkedDesign(tuesday);
    await app.restart();
    expect(app.current).toMatchObject({
      today: { id: tuesday.id },
      past: [{ id: monday.id }],
      error: null,
    });
  });

  test('its pictures are on the device', async () => {
    fakeApi.isOffline = true;
    await app.restart();
    expect(
      await app.getServices().images.loadImage(monday.person.portraitPath),
    ).toMatch(/^file:/);
  });

  test('the challenge changes at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 5, 23, 59));
    await runAndFlush(() => jest.advanceTimersByTimeAsync(61000));
    expect(app.current.today.id).toBe(wednesday.id);
  });

  test('offline on a later day, the cached challenge is a past one until the next arrives', async () => {
    fakeApi.isOffline = true;
    jest.setSystemTime(WEDNESDAY_NOON);
    await returnToForeground();
    expect(app.current.today).toBeNull();
    expect(listIds(app.current.past)).toEqual([tuesday.id, monday.id]);

    fakeApi.isOffline = false;
    await runAndFlush(() => jest.advanceTimersByTimeAsync(5000));
    expect(app.current.today.id).toBe(wednesday.id);
  });

  test('a clock that is ahead still shows the server’s challenge as today’s', async () => {
    fakeApi.override('GET /challenges', () => ({
      body: { today: tuesday, past: [], nextCursor: null },
    }));
    jest.setSystemTime(new Date(2030, 0, 1));
    await returnToForeground();
    expect(app.current.today.id).toBe(tuesday.id);
  });

  test('a challenge with a design stays available offline after it has left the list', async () => {
    const designId = await saveLinkedDesign(monday);
    fakeApi.database.challenges.delete(monday.id);
    await runAndFlush(app.current.refresh);
    fakeApi.isOffline = true;
    await app.restart();
    expect(app.current.past).toEqual([]);
    expect(app.current.mondayView).toMatchObject({
      status: 'in_progress',
      designId,
    });
  });

  test('the next user sees none of it, and its owner gets it back', async () => {
    await submitToday();
    const otherUser = fakeApi.database.addUser({ email: 'ben@example.com' });
    await runAndFlush(app.current.session.signOut);
    ['GET /challenges', 'GET /challenges/{id}', 'GET /me/submissions'].forEach(
      operation => fakeApi.override(operation, () => null),
    );
    await runAndFlush(() => app.current.session.signIn(otherUser));
    await app.restart();
    expect(app.current).toMatchObject({
      today: null,
      past: [],
      mondayView: undefined,
      submissions: { items: [] },
    });

    await runAndFlush(app.current.session.signOut);
    await runAndFlush(() => app.current.session.signIn(app.user));
    expect(app.current.today.status).toBe('starred');
  });

  test('a submission is counted once, while queued and after it has been sent', async () => {
    fakeApi.isOffline = true;
    await submitToday();
    expect(app.current.today).toMatchObject({
      status: 'starred',
      isSubmissionPending: true,
    });
    expect(app.current.submissions).toMatchObject({
      completedCount: 1,
      starCount: 1,
      items: [{ isPending: true }],
    });

    fakeApi.isOffline = false;
    await runAndFlush(app.getServices().synchronize);
    expect(app.current.today.isSubmissionPending).toBe(false);
    expect(app.current.submissions).toMatchObject({
      completedCount: 1,
      items: [{ title: tuesday.title }],
    });
    expect(app.current.submissions.items[0].isPending).toBeUndefined();
  });

  test('starting a challenge again reopens its design', async () => {
    await runAndFlush(() =>
      app.current.editor.startChallenge(app.current.today),
    );
    const { designId } = getEditorParams();
    expect(getEditorParams()).toMatchObject({
      isNew: true,
      title: tuesday.title,
      challengeId: tuesday.id,
    });
    await saveLinkedDesign(tuesday, designId);
    await runAndFlush(() =>
      app.current.editor.startChallenge(app.current.today),
    );
    expect(getEditorParams()).toMatchObject({
      isNew: false,
      designId,
      challengeId: tuesday.id,
    });
  });

  test('the chosen idea and ticked goals survive a restart', async () => {
    await runAndFlush(() =>
      app.current.editor.startChallenge(app.current.today, { ideaId: 'tower' }),
    );
    await saveLinkedDesign(tuesday, getEditorParams().designId);
    await runAndFlush(() =>
      app.current.draft[1]({ checkedCriterionIds: ['friendly'] }),
    );
    await app.restart();
    expect(app.current.draft[0]).toEqual({
      ideaId: 'tower',
      checkedCriterionIds: ['friendly'],
    });
  });
});
