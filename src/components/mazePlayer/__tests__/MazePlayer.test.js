/* global performance */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { MazePlayer } from '..';
import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import {
  activateControl,
  advanceTime,
  playMaze,
} from '../../../../dev/fakes/playMaze';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { COUNTDOWN_MS } from '../../../maze/run/RunController';
import { CELEBRATION_MS } from '../MazePlayer';

async function renderPlayer(layout = MAZE_LAYOUT) {
  const callbacks = {
    onStart: jest.fn(),
    onFinish: jest.fn(),
    onQuit: jest.fn(),
  };
  const Screen = () => <MazePlayer layout={layout} {...callbacks} />;
  await renderWithNavigation({ screens: { MazeRun: Screen } });
  return callbacks;
}

function changeAppState(appState) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

test('reports the moves, time and coins of a finished run once', async () => {
  const { onFinish } = await renderPlayer();
  await playMaze();
  await advanceTime(3000);
  const [[{ moves, timeMs, coinsCollected }], ...otherCalls] =
    onFinish.mock.calls;
  expect([moves.length, moves.at(-1), coinsCollected]).toEqual([
    8,
    ['down', timeMs],
    1,
  ]);
  expect(otherCalls).toEqual([]);
});

test('describes the cell where the hero halts, and counts coins', async () => {
  await renderPlayer();
  await advanceTime(COUNTDOWN_MS);
  activateControl('Go right');
  await advanceTime(1500);
  expect(
    screen.getByLabelText('Row 1, column 5. You can go down or left.'),
  ).toBeTruthy();
  expect(screen.getByLabelText('1 of 2 coins')).toBeTruthy();
});

test('leaving the app ends the run, and "Run again" starts another', async () => {
  const { onStart, onFinish } = await renderPlayer();
  await advanceTime(COUNTDOWN_MS + 100);
  changeAppState('background');
  await pressButtons('Run again');
  await playMaze();
  expect(onStart).toHaveBeenCalledTimes(2);
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a system overlay does not end the run', async () => {
  const { onFinish } = await renderPlayer();
  changeAppState('inactive');
  await playMaze();
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('quitting a run asks first', async () => {
  const { onQuit } = await renderPlayer();
  await advanceTime(COUNTDOWN_MS + 100);
  await pressButtons('Stop running');
  expect(onQuit).not.toHaveBeenCalled();
  await pressButtons('Stop');
  await advanceTime(1000);
  await advanceTime(1000);
  expect(onQuit).toHaveBeenCalledTimes(1);
});

/** Advances the clock without running a timer, as a blocked JavaScript thread does. */
function stallThread(durationMs) {
  const getNowMs = performance.now.bind(performance);
  jest
    .spyOn(performance, 'now')
    .mockImplementation(() => getNowMs() + durationMs);
}

test('a run that ends just before the stop button is handled is reported', async () => {
  const { onFinish } = await renderPlayer();
  await advanceTime(COUNTDOWN_MS);
  activateControl('Go right');
  activateControl('Go down');
  stallThread(2000);
  fireEvent.press(screen.getByRole('button', { name: 'Stop running' }));
  await advanceTime(1000);
  await advanceTime(CELEBRATION_MS);
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a run that ends within one update is reported as started', async () => {
  const layout = { ...MAZE_LAYOUT, exit: { x: 1, y: 0 } };
  const { onStart } = await renderPlayer(layout);
  activateControl('Go right');
  stallThread(COUNTDOWN_MS + 500);
  await advanceTime(100);
  expect(onStart).toHaveBeenCalledTimes(1);
});

test('first person has relative controls, and is remembered for the next run', async () => {
  await renderPlayer();
  await pressButtons("See through your hero's eyes");
  changeAppState('background');
  await pressButtons('Run again');
  expect(screen.getByRole('button', { name: 'Turn left' })).toBeTruthy();
});
