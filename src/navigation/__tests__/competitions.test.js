import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CompetitionScreen } from '../../screens/CompetitionScreen';
import { pressButtons } from '../../../dev/fakes/pressButtons';
import { renderWithSocket } from '../../../dev/fakes/renderWithSocket';
import { ToastHost } from '../../components/ToastHost';
import { createEmptyScene } from '../../modeling/scene';
import { CompetitionEntryScreen } from '../../screens/CompetitionEntryScreen';
import { CompetitionsScreen } from '../../screens/CompetitionsScreen';
import { EditCompetitionScreen } from '../../screens/EditCompetitionScreen';
import { describeNotification } from '../../services/notifications/describeNotification';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));
jest.mock('../../components/thumbnails/ThumbnailRenderer', () => ({
  ThumbnailRenderer: () => null,
}));
jest.mock('../../components/viewport/DesignViewer', () => ({
  DesignViewer: () => null,
}));

const DESIGN_ID = '5a0c9e1b-7d24-4f63-8b15-2e9f4c7a6d30';
const EMPTY_DESIGN_ID = 'c2d8f4a6-1b39-4e57-9a80-6f3e5d1b7c42';
const ENTER_OPERATION = 'PUT /competitions/{id}/entry';
const MODERATOR = { role: 'moderator' };

async function renderCompetition({ user, entries = [], ...fields } = {}) {
  let competition;
  const app = await renderWithSocket({
    screens: {
      Competitions: CompetitionsScreen,
      Competition: CompetitionScreen,
      CompetitionEntry: CompetitionEntryScreen,
      EditCompetition: EditCompetitionScreen,
    },
    overlay: <ToastHost />,
    user,
    setUpApi({ database }) {
      competition = database.addCompetition(fields);
      entries.forEach(entry =>
        database.addCompetitionEntry(competition.id, entry),
      );
    },
  });
  await pressButtons(/Take part|See the/);
  const listBodies = operation =>
    app.fakeApi.listRequests(operation).map(({ body }) => body);
  return { ...app, competition, listBodies };
}

function saveDesign(app, id, title, voxelRuns) {
  const { library, waitUntilIdle } = app.getServices();
  const scene = { ...createEmptyScene('blocker'), voxelRuns };
  return act(async () => {
    await library.saveDesign({ id, module: 'blocker', title, scene });
    await waitUntilIdle();
  });
}

const saveBoat = app => saveDesign(app, DESIGN_ID, 'Boat', [[3, 4]]);

test('an entry follows its queued save, and pays XP', async () => {
  const app = await renderCompetition();
  await screen.findByText('Enter a design');
  app.fakeApi.isOffline = true;
  await saveBoat(app);
  app.fakeApi.isOffline = false;
  await pressButtons('Enter a design', 'Pick Boat', 'Enter it');
  expect(await screen.findByText('You’re in!')).toBeOnTheScreen();
  expect(await screen.findByText('+40 XP')).toBeOnTheScreen();
  await pressButtons('Done');
  expect(await screen.findByLabelText(/^Your entry: Boat/)).toBeOnTheScreen();
  expect(app.listBodies(ENTER_OPERATION)).toEqual([
    { designId: DESIGN_ID, title: 'Boat' },
  ]);
});

test('a design that cannot upload is not entered', async () => {
  const app = await renderCompetition();
  await screen.findByText('Enter a design');
  app.fakeApi.isOffline = true;
  await saveBoat(app);
  await pressButtons('Enter a design', 'Pick Boat', 'Enter it');
  expect(await screen.findByText(/hasn’t uploaded yet/)).toBeOnTheScreen();
  expect(app.listBodies(ENTER_OPERATION)).toEqual([]);
});

test('an empty design is not offered', async () => {
  const app = await renderCompetition();
  await saveDesign(app, EMPTY_DESIGN_ID, 'Nothing', []);
  await pressButtons('Enter a design');
  expect(await screen.findByText(/Build something in/)).toBeOnTheScreen();
});

test('an under-13 is told who will see the entry', async () => {
  await saveBoat(await renderCompetition({ entryAudience: 'class' }));
  await pressButtons('Enter a design', 'Pick Boat');
  expect(screen.getByText(/Only your class and the judges/)).toBeOnTheScreen();
});

test('a late entry shows the refusal and withdraws the button', async () => {
  const app = await renderCompetition();
  await saveBoat(app);
  await pressButtons('Enter a design', 'Pick Boat');
  app.competition.status = 'judging';
  await pressButtons('Enter it');
  expect(await screen.findByText('Entries have closed.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Enter a design')).toBeNull());
});

test('a winner without an entry shows the place only', async () => {
  const author = {
    id: null,
    displayName: 'A young maker',
    defaultHeroIndex: 0,
  };
  await renderCompetition({
    status: 'closed',
    winners: [{ placement: 1, author, entry: null }],
  });
  expect(
    await screen.findByLabelText('1st place: A young maker'),
  ).toBeDisabled();
});

test('an entry can be reported', async () => {
  const app = await renderCompetition({ entries: [{}] });
  await pressButtons('Tidy bot by Sam', 'Report');
  fireEvent.press(screen.getAllByRole('radio')[0]);
  await pressButtons(/^Send/, /^Done|^OK/);
  expect(app.listBodies('POST /reports')).toMatchObject([
    { targetType: 'entry' },
  ]);
  await waitFor(() =>
    expect(app.navigation.getCurrentRoute().name).toBe('Competition'),
  );
});

test('a teacher hides an entry and can restore it', async () => {
  const app = await renderCompetition({
    user: { role: 'teacher' },
    entries: [{ hideClassId: DESIGN_ID }],
  });
  await pressButtons('Tidy bot by Sam', /^Hide/);
  await screen.findByText('Restore');
  expect(screen.getByText('Hidden')).toBeOnTheScreen();
  expect(app.fakeApi.database.competitionEntries[0].status).toBe('hidden');
});

test('a moderator awards a place, then announces the results', async () => {
  const app = await renderCompetition({
    user: MODERATOR,
    status: 'judging',
    entries: [{}],
  });
  expect(await screen.findByLabelText('Announce results')).toBeDisabled();
  await pressButtons('Tidy bot by Sam');
  fireEvent.press(await screen.findByRole('checkbox', { name: '1st' }));
  await screen.findByText('Awarded 1st place');
  act(() => app.navigation.goBack());
  await screen.findByText('Places so far');
  await pressButtons('Announce results', 'Yes, announce them');
  expect(await screen.findByText('Winners')).toBeOnTheScreen();
});

test('an edit keeps the deadline, and leaving it unsaved asks first', async () => {
  const app = await renderCompetition({ user: MODERATOR });
  await pressButtons('Edit competition');
  fireEvent.changeText(screen.getByLabelText('Theme'), 'Tiny robots');
  act(() => app.navigation.goBack());
  await pressButtons('Keep editing', 'Save competition');
  await waitFor(() =>
    expect(app.navigation.getCurrentRoute().name).toBe('Competition'),
  );
  expect(app.listBodies('PUT /moderation/competitions')).toMatchObject([
    { theme: 'Tiny robots', closesAt: '2031-03-31T12:00:00.000Z' },
  ]);
});

test.each([
  ['competition_result', 2, 'You won 2nd place in Robots!'],
  ['competition_result', null, 'The results of Robots are out!'],
  ['competition_closed', null, 'Entries for Robots have closed'],
  ['removed', null, 'Your entry for Robots was taken down'],
])('words a %s notification with placement %s', (type, placement, expected) => {
  const { sentenceParts } = describeNotification({
    type,
    placement,
    actors: [],
    competition: { theme: 'Robots' },
  });
  expect(sentenceParts.join('')).toBe(expected);
});
