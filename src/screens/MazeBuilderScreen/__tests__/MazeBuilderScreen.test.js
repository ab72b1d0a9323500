import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createFakeOwnMaze } from '../../../../dev/fakes/fakeMazeRoutes';
import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { MyMazesList } from '../../../components/maze/MyMazesList';
import { MazeBuilderScreen } from '..';

// The real player has its own tests, and e2e/screenshots/maze-builder.spec.js runs it here.
jest.mock('../../../components/mazePlayer', () => {
  const { Button } = require('../../../components/Button');
  const { buildSolution } = require('../../../../dev/fakes/mazeFixtures');
  return {
    MazePlayer: ({ layout, onFinish }) => (
      <Button
        label="Reach the exit"
        onPress={() =>
          onFinish({ moves: buildSolution(layout, 9000), timeMs: 9000 })
        }
      />
    ),
  };
});

const PUT_PUBLICATION = 'PUT /mazes/{id}/publication';

async function renderMyGames(mazeFields, userFields) {
  const fakeApi = createFakeApi();
  const user = { id: randomUUID(), ...userFields };
  const maze =
    mazeFields && createFakeOwnMaze({ title: 'Hedges', ...mazeFields });
  if (maze) {
    fakeApi.database.putMaze(user.id, maze.id, maze);
  }
  const result = await renderWithNavigation({
    screens: { World: MyMazesList, MazeBuilder: MazeBuilderScreen },
    fakeApi,
    user,
  });
  return {
    ...result,
    listMazes: () => result.getServices().mazes.listSummaries(),
    getServerMaze: () => fakeApi.database.getMaze(maze.id),
  };
}

/** Presses each button in turn, and lets the save that it may start finish. */
async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => {
      fireEvent.press(button);
      await setImmediate();
    });
  }
}

const selectRadio = async name =>
  fireEvent.press(await screen.findByRole('radio', { name }));
const finishTestRun = () =>
  pressButtons('Publish', 'Start test run', 'Reach the exit');

test('an untouched new maze is not stored', async () => {
  const { listMazes } = await renderMyGames();
  await pressButtons('Build a maze', 'Back');
  expect(listMazes()).toEqual([]);
});

test('a generated, resized and restyled maze is saved on leaving', async () => {
  const { listMazes } = await renderMyGames();
  await pressButtons('Build a maze', 'Size');
  await selectRadio('Huge');
  await pressButtons('Narrower', 'Use this size', 'Surprise me', 'Look');
  await selectRadio('Space');
  await pressButtons('Back');

  await screen.findByRole('button', { name: 'Open My maze 1' });
  await waitFor(() =>
    expect(listMazes()).toMatchObject([
      {
        syncState: 'synced',
        layout: { width: 24, height: 25, theme: 'space' },
      },
    ]),
  );
});

test('publishing checks the path before anything else', async () => {
  const layout = {
    ...MAZE_LAYOUT,
    cells: ['00000', '01110', '01010', '01011', '01010'].join(''),
  };
  await renderMyGames({ layout }, { isMinor: true });
  await pressButtons('Open Hedges');
  expect(await screen.findByText('Exit is blocked')).toBeOnTheScreen();
  expect(screen.getByText('1 coin blocked')).toBeOnTheScreen();

  await pressButtons('Publish');
  expect(
    await screen.findByText('No path from start to exit'),
  ).toBeOnTheScreen();
});

test('a new maze without walls can be published after its test run', async () => {
  const { navigation, listMazes } = await renderMyGames();
  await pressButtons('Build a maze');
  await finishTestRun();
  await pressButtons('I promise', 'Publish maze', 'Play it');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe('MazeRun'),
  );
  expect(listMazes()).toMatchObject([{ status: 'published' }]);
});

test('an edit after the test run asks for another one', async () => {
  await renderMyGames({});
  await pressButtons(
    'Open Hedges',
    'Try your maze',
    'Reach the exit',
    'Surprise me',
    'Publish',
  );
  expect(await screen.findByText('Run it first!')).toBeOnTheScreen();
});

test('a refused title shows beside its field, and needs no second test run', async () => {
  const { fakeApi, getServerMaze } = await renderMyGames({});
  const message = 'Please change some words and try again';
  const reply = createErrorReply(422, 'text_rejected', message);
  fakeApi.overrideOnce(PUT_PUBLICATION, () => ({
    ...reply,
    body: { ...reply.body, fieldErrors: { title: message } },
  }));
  await pressButtons('Open Hedges');
  await finishTestRun();
  await pressButtons('I promise', 'Publish maze');
  expect(await screen.findByText(message)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Kind hedges');
  await pressButtons('Publish maze');
  expect(await screen.findByText('Your maze is published!')).toBeOnTheScreen();
  expect(getServerMaze().title).toBe('Kind hedges');
});

test('an offline publish closes the builder and waits in My Games', async () => {
  const { fakeApi, getServices } = await renderMyGames({});
  fakeApi.isOffline = true;
  await act(() => getServices().synchronize());
  await pressButtons('Open Hedges');
  await finishTestRun();
  await pressButtons('I promise', 'Publish maze', 'Done');
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByTestId('maze-board')).toBeNull());
});

test('an under-13 without a class is asked to join one', async () => {
  await renderMyGames({}, { isMinor: true });
  await pressButtons('Open Hedges', 'Publish');
  expect(await screen.findByText('Join a class to share')).toBeOnTheScreen();
});

test('an under-13 can publish only to their class', async () => {
  const classes = [{ id: randomUUID(), name: 'Year 4', status: 'active' }];
  const { getServerMaze } = await renderMyGames({}, { isMinor: true, classes });
  await pressButtons('Open Hedges');
  await finishTestRun();
  await pressButtons('I promise');
  expect(screen.queryByText('Everyone')).toBeNull();

  await pressButtons('Publish maze');
  await screen.findByText('Your class can run it now.');
  expect(getServerMaze()).toMatchObject({
    visibility: 'class',
    classId: classes[0].id,
  });
});

test('editing a published maze makes a new draft', async () => {
  const { listMazes, getServerMaze } = await renderMyGames({
    status: 'published',
  });
  await pressButtons(
    'Options for Hedges',
    'Edit a copy',
    'Surprise me',
    'Back',
  );
  await screen.findByRole('button', { name: 'Open Hedges copy' });
  expect(listMazes().map(({ status }) => status)).toEqual([
    'draft',
    'published',
  ]);
  expect(getServerMaze().layout).toEqual(MAZE_LAYOUT);
});

test.each([
  ['hidden', /Your teacher has hidden this one/],
  ['removed', /Our team took it down/],
])(
  'a maze that someone else has %s says so and cannot be shown again',
  async (status, message) => {
    await renderMyGames({ status });
    await pressButtons('Open Hedges');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show again' })).toBeNull();
  },
);

test('deleting asks first', async () => {
  const { getServerMaze } = await renderMyGames({});
  await pressButtons('Options for Hedges', 'Delete');
  await screen.findByText('Delete this maze?');
  expect(getServerMaze()).not.toBeNull();

  await pressButtons('Delete');
  await waitFor(() => expect(getServerMaze()).toBeNull());
});
