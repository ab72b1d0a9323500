import { getNeighbor, isOpen, isSameCell } from '../grid';
import { CLOCKWISE_DIRECTIONS, rotateHeading } from './headings';
import { interpolateMove } from './interpolateMove';

/** Both exceed the server's minimum of 120 ms. The first is longer than a tap, so a tap moves one cell. */
export const STARTING_MOVE_MS = 240;
export const RUNNING_MOVE_MS = 180;
/** A turn that is blocked stays buffered if it opens within this many cells. */
const TURN_LOOKAHEAD_CELLS = 2;
const MAX_REQUEST_COUNT = 3;

export const listOpenDirections = (layout, cell) =>
  CLOCKWISE_DIRECTIONS.filter(direction =>
    isOpen(layout, getNeighbor(cell, direction)),
  );

/**
 * Cell-to-cell movement. It has no clock: `timeMs` is the integer time since the start, and never
 * decreases. A move starts when an input arrives or the previous move ends, so the result does not
 * depend on how often `advanceTo` is called. Inputs at a negative time wait for the start.
 */
export class RunSimulation {
  /** @param {import('../grid').MazeLayout} layout */
  constructor(layout) {
    this.layout = layout;
    /** The last cell that was entered completely. */
    this.cell = layout.start;
    this.heading = listOpenDirections(layout, layout.start)[0] ?? 'up';
    /** @type {[string, number][]} The direction and completion time of each move. */
    this.moves = [];
    this.activeMove = null;
    this.lastBump = null;
    this.collectionTimesByCoinIndex = new Map();
    this.isFinished = false;
    this.hasStarted = false;
    this.clearInputs();
  }

  clearInputs() {
    this.requests = [];
    this.holds = [];
    this.isDashing = false;
  }

  /** Moves one cell, and keeps moving until `releaseControl`. */
  pressControl(control, timeMs, { isRelative = false } = {}) {
    this.advanceTo(timeMs);
    const direction = this.requestMove(control, { isRelative, isDash: false });
    if (direction) {
      const followsHeading = isRelative && control === 'up';
      this.holds.push({
        control,
        direction: followsHeading ? null : direction,
      });
    }
    this.startFromRest(timeMs);
  }

  releaseControl(control, timeMs) {
    this.advanceTo(timeMs);
    this.holds = this.holds.filter(hold => hold.control !== control);
  }

  /** Moves until the next wall or side opening. */
  swipeControl(control, timeMs, { isRelative = false } = {}) {
    this.advanceTo(timeMs);
    this.requestMove(control, { isRelative, isDash: true });
    this.startFromRest(timeMs);
  }

  advanceTo(timeMs) {
    if (!this.hasStarted && timeMs >= 0) {
      this.hasStarted = true;
      this.startFromRest(0);
    }
    while (this.activeMove && this.activeMove.endMs <= timeMs) {
      this.completeMove();
    }
  }

  /** Returns the position in cells at `timeMs`, which must have been passed to `advanceTo`. */
  getPosition(timeMs) {
    if (!this.activeMove) {
      return this.cell;
    }
    const { direction, startMs, endMs } = this.activeMove;
    return interpolateMove(
      this.cell,
      direction,
      (timeMs - startMs) / (endMs - startMs),
    );
  }

  /** Returns the requested grid direction, or null for a relative turn at rest, which only rotates. */
  requestMove(control, { isRelative, isDash }) {
    const plannedHeading =
      this.requests[this.requests.length - 1]?.direction ?? this.heading;
    const direction = isRelative
      ? rotateHeading(plannedHeading, control)
      : control;
    if (isRelative && control !== 'up' && !this.activeMove) {
      this.heading = direction;
      this.requests = [];
      return null;
    }
    if (!this.hasStarted) {
      this.requests = [];
    }
    if (this.requests.length < MAX_REQUEST_COUNT) {
      this.requests.push({ direction, isDash });
    }
    return direction;
  }

  startFromRest(timeMs) {
    if (this.hasStarted && !this.activeMove && !this.isFinished) {
      this.startMove(timeMs, false);
    }
  }

  startMove(startMs, isRunning) {
    const direction =
      this.takeRequestedDirection(startMs, isRunning) ??
      this.getSustainedDirection(isRunning);
    if (direction) {
      const durationMs = isRunning ? RUNNING_MOVE_MS : STARTING_MOVE_MS;
      this.heading = direction;
      this.activeMove = { direction, startMs, endMs: startMs + durationMs };
    } else {
      this.isDashing = false;
    }
  }

  completeMove() {
    const { direction, endMs } = this.activeMove;
    this.activeMove = null;
    this.cell = getNeighbor(this.cell, direction);
    this.moves.push([direction, endMs]);
    const coinIndex = this.layout.coins.findIndex(coin =>
      isSameCell(coin, this.cell),
    );
    if (coinIndex >= 0 && !this.collectionTimesByCoinIndex.has(coinIndex)) {
      this.collectionTimesByCoinIndex.set(coinIndex, endMs);
    }
    this.isFinished = isSameCell(this.cell, this.layout.exit);
    if (!this.isFinished) {
      this.startMove(endMs, true);
    }
  }

  canMove(direction, cell = this.cell) {
    return isOpen(this.layout, getNeighbor(cell, direction));
  }

  isTurnAhead(direction) {
    const maxCellCount = this.isDashing ? Infinity : TURN_LOOKAHEAD_CELLS;
    let { cell } = this;
    for (let count = 0; count < maxCellCount; count += 1) {
      if (!this.canMove(this.heading, cell)) {
        return false;
      }
      cell = getNeighbor(cell, this.heading);
      if (this.canMove(direction, cell)) {
        return true;
      }
    }
    return false;
  }

  takeRequestedDirection(timeMs, isRunning) {
    while (this.requests.length > 0) {
      const [{ direction, isDash }] = this.requests;
      if (this.canMove(direction)) {
        this.requests.shift();
        this.isDashing = isDash;
        return direction;
      }
      if (isRunning && this.isTurnAhead(direction)) {
        return this.heading;
      }
      this.requests.shift();
      if (!isRunning) {
        this.heading = direction;
        this.lastBump = { direction, timeMs };
      }
    }
    return null;
  }

  /** A held direction that is blocked keeps a running hero going until it opens. */
  getSustainedDirection(isRunning) {
    const hold = this.holds[this.holds.length - 1];
    if (hold?.direction && this.canMove(hold.direction)) {
      return hold.direction;
    }
    const isCorridor = ['left', 'right'].every(
      side => !this.canMove(rotateHeading(this.heading, side)),
    );
    const shouldContinue = hold ? isRunning : this.isDashing && isCorridor;
    return shouldContinue && this.canMove(this.heading) ? this.heading : null;
  }
}
