import { getNeighbor } from '../grid';
import { interpolateMove } from './interpolateMove';
import { STARTING_MOVE_MS } from './RunSimulation';

/**
 * Returns `getState(timeMs)` for recorded `moves`. A run stores only completion times, so a move
 * that follows a pause is taken to start `STARTING_MOVE_MS` before it completes.
 */
export function createReplay(layout, moves) {
  let cell = layout.start;
  let previousEndMs = 0;
  const segments = moves.map(([direction, endMs]) => {
    const startMs = Math.max(previousEndMs, endMs - STARTING_MOVE_MS);
    const segment = { from: cell, direction, startMs, endMs };
    cell = getNeighbor(cell, direction);
    previousEndMs = endMs;
    return segment;
  });

  return function getState(timeMs) {
    const { from, direction, startMs, endMs } =
      segments.find(segment => timeMs < segment.endMs) ??
      segments[segments.length - 1];
    const progress = (timeMs - startMs) / (endMs - startMs);
    return {
      position: interpolateMove(
        from,
        direction,
        Math.min(1, Math.max(0, progress)),
      ),
      heading: direction,
      isMoving: progress >= 0 && progress < 1,
      isFinished: progress >= 1,
    };
  };
}
