import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { COUNTDOWN_MS, MAX_RUN_MS, RunController } from '../RunController';
import { RUNNING_MOVE_MS, STARTING_MOVE_MS } from '../RunSimulation';

let nowMs;
let controller;

function advanceTime(durationMs) {
  nowMs += durationMs;
  controller.updateRun();
}

beforeEach(() => {
  nowMs = 5000.25;
  controller = new RunController(MAZE_LAYOUT, () => nowMs);
  controller.startCountdown();
});

test('counts down from 3, with the timer at 0', () => {
  const numbers = [0, 1, 2, 3].map(step => {
    advanceTime(step === 0 ? 0 : COUNTDOWN_MS / 3);
    return controller.getState().countdownNumber;
  });
  expect(numbers).toEqual([3, 2, 1, 0]);
  expect(controller.getElapsedMs()).toBe(0);
});

test('the result is the time of the last move, however late the next update is', () => {
  advanceTime(COUNTDOWN_MS);
  controller.swipeControl('right');
  controller.swipeControl('down');
  advanceTime(60_000);
  expect(controller.getResult()).toMatchObject({
    timeMs: STARTING_MOVE_MS + 7 * RUNNING_MOVE_MS,
    coinsCollected: 1,
  });
});

test('a run along a corridor notifies listeners only of its coin and its halt', () => {
  advanceTime(COUNTDOWN_MS);
  controller.pressControl('right');
  const listener = jest.fn();
  controller.subscribe(listener);
  for (let frameIndex = 0; frameIndex < 120; frameIndex += 1) {
    advanceTime(16);
  }
  expect(listener).toHaveBeenCalledTimes(2);
});

test('an interrupted run accepts no further move', () => {
  advanceTime(COUNTDOWN_MS);
  controller.interruptRun();
  controller.swipeControl('right');
  advanceTime(5000);
  expect(controller.getState().phase).toBe('interrupted');
  expect(controller.simulation.moves).toEqual([]);
});

test('an interruption keeps a run that had already reached the exit', () => {
  advanceTime(COUNTDOWN_MS);
  controller.swipeControl('right');
  controller.swipeControl('down');
  nowMs += 5000;
  controller.interruptRun();
  expect(controller.getState().phase).toBe('finished');
});

test("a run expires at the server's time limit", () => {
  advanceTime(COUNTDOWN_MS + MAX_RUN_MS + 1);
  expect(controller.getState().phase).toBe('expired');
});
