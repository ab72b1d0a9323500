import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { createReplay } from '../createReplay';
import { STARTING_MOVE_MS } from '../RunSimulation';

const getState = createReplay(MAZE_LAYOUT, [
  ['right', 1000],
  ['right', 1200],
]);

test.each([
  [-500, { position: { x: 0, y: 0 }, isMoving: false }],
  [1000 - STARTING_MOVE_MS / 2, { position: { x: 0.5, y: 0 }, isMoving: true }],
  [1100, { position: { x: 1.5, y: 0 }, isFinished: false }],
  [9000, { position: { x: 2, y: 0 }, isFinished: true }],
])('the state at %i ms is %j', (timeMs, expectedState) => {
  expect(getState(timeMs)).toMatchObject(expectedState);
});
