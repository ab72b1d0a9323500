import { generateMaze } from '../../generator';
import { getNeighbor, isOpen, isSameCell } from '../../grid';
import { CLOCKWISE_DIRECTIONS } from '../headings';
import {
  RUNNING_MOVE_MS,
  RunSimulation,
  STARTING_MOVE_MS,
} from '../RunSimulation';

const SERVER_MIN_MOVE_MS = 120;
const RELATIVE = { isRelative: true };
const LAYOUT = {
  width: 7,
  height: 5,
  cells: ['0000000', '1110110', '1110110', '1110110', '1110110'].join(''),
  start: { x: 0, y: 0 },
  exit: { x: 6, y: 4 },
  coins: [{ x: 1, y: 0 }],
  theme: 'hedge',
};

function tapControl(simulation, control, timeMs, options) {
  simulation.pressControl(control, timeMs, options);
  simulation.releaseControl(control, timeMs + 10);
}

function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Sends seeded random inputs, and calls `advanceTo` every `frameMs` between them. */
function playRandomly(seed, frameMs) {
  const getRandom = createRandom(seed * 7919);
  const pickItem = items => items[Math.floor(getRandom() * items.length)];
  const simulation = new RunSimulation(
    generateMaze({ width: 7, height: 7, theme: 'hedge' }, getRandom),
  );
  let timeMs = -500;
  for (let inputIndex = 0; inputIndex < 300; inputIndex += 1) {
    const inputMs = timeMs + Math.floor(getRandom() * 300);
    for (; timeMs < inputMs; timeMs += frameMs) {
      simulation.advanceTo(timeMs);
    }
    timeMs = inputMs;
    const method = pickItem(['pressControl', 'releaseControl', 'swipeControl']);
    simulation[method](pickItem(CLOCKWISE_DIRECTIONS), timeMs, {
      isRelative: getRandom() < 0.3,
    });
  }
  return simulation;
}

let simulation;
beforeEach(() => {
  simulation = new RunSimulation(LAYOUT);
});

test('a tap moves one cell, and is recorded when the move completes', () => {
  tapControl(simulation, 'right', 1000);
  simulation.advanceTo(9000);
  expect(simulation.moves).toEqual([['right', 1000 + STARTING_MOVE_MS]]);
});

test('taps that are faster than the moves are all applied', () => {
  [0, 50, 100].forEach(timeMs => tapControl(simulation, 'right', timeMs));
  simulation.advanceTo(9000);
  expect(simulation.cell).toEqual({ x: 3, y: 0 });
});

test('a held control runs past a junction to the wall', () => {
  simulation.pressControl('right', 0);
  simulation.advanceTo(9000);
  expect(simulation.moves.at(-1)).toEqual([
    'right',
    STARTING_MOVE_MS + 5 * RUNNING_MOVE_MS,
  ]);
});

test('a turn that is tapped two cells early is taken at the junction', () => {
  simulation.pressControl('right', 0);
  simulation.releaseControl('right', 100);
  tapControl(simulation, 'down', 100);
  simulation.advanceTo(9000);
  expect(simulation.cell).toEqual({ x: 3, y: 1 });
});

test('a swipe ends at the next side opening', () => {
  simulation.swipeControl('right', 0);
  simulation.advanceTo(9000);
  expect(simulation.cell).toEqual({ x: 3, y: 0 });
});

test('a swipe during a swipe turns without a halt', () => {
  simulation.swipeControl('right', 0);
  simulation.swipeControl('down', 50);
  simulation.advanceTo(9000);
  expect(simulation.moves.at(-1)).toEqual([
    'down',
    STARTING_MOVE_MS + 6 * RUNNING_MOVE_MS,
  ]);
});

test('a move into a wall is a bump, and is not recorded', () => {
  tapControl(simulation, 'down', 100);
  simulation.advanceTo(9000);
  expect(simulation).toMatchObject({
    moves: [],
    lastBump: { direction: 'down', timeMs: 100 },
  });
});

test('an input during the countdown moves at time 0', () => {
  simulation.pressControl('right', -700);
  simulation.advanceTo(STARTING_MOVE_MS);
  expect(simulation.moves).toEqual([['right', STARTING_MOVE_MS]]);
});

test('a relative turn at rest rotates without moving', () => {
  tapControl(simulation, 'right', 0, RELATIVE);
  simulation.advanceTo(9000);
  expect(simulation).toMatchObject({ heading: 'down', moves: [] });
});

test('a relative turn while running forward follows the new heading', () => {
  simulation.pressControl('up', 0, RELATIVE);
  tapControl(simulation, 'right', 300, RELATIVE);
  simulation.advanceTo(9000);
  expect(simulation.cell).toEqual({ x: 3, y: 4 });
});

test('a coin is collected once', () => {
  ['right', 'left', 'right'].forEach((control, index) =>
    tapControl(simulation, control, index * 1000),
  );
  simulation.advanceTo(9000);
  expect([...simulation.collectionTimesByCoinIndex]).toEqual([
    [0, STARTING_MOVE_MS],
  ]);
});

test('the position is interpolated during a move', () => {
  tapControl(simulation, 'right', 0);
  expect(simulation.getPosition(STARTING_MOVE_MS / 2)).toEqual({
    x: 0.5,
    y: 0,
  });
});

describe('seeded random inputs', () => {
  const seeds = Array.from({ length: 40 }, (_, index) => index + 1);

  test("always give moves that pass the server's replay rules", () => {
    const runs = seeds.map(seed => playRandomly(seed, 16));
    const violations = runs.flatMap(({ layout, moves }) => {
      let cell = layout.start;
      return moves.filter(([direction, endMs], index) => {
        const isPastExit = isSameCell(cell, layout.exit);
        cell = getNeighbor(cell, direction);
        const durationMs = endMs - (moves[index - 1]?.[1] ?? 0);
        return (
          isPastExit ||
          !isOpen(layout, cell) ||
          !Number.isInteger(endMs) ||
          durationMs < SERVER_MIN_MOVE_MS
        );
      });
    });
    expect(violations).toEqual([]);
    expect(runs.some(run => run.isFinished)).toBe(true);
  });

  test('give the same moves at 120 and at 1 frame a second', () => {
    const listMoves = frameMs =>
      seeds.map(seed => playRandomly(seed, frameMs).moves);
    expect(listMoves(8)).toEqual(listMoves(1000));
  });
});
