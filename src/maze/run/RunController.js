import { RunSimulation } from './RunSimulation';

export const COUNTDOWN_STEP_MS = 800;
export const COUNTDOWN_MS = 3 * COUNTDOWN_STEP_MS;
/** The server refuses a run beyond either limit. */
export const MAX_MOVE_COUNT = 5000;
export const MAX_RUN_MS = 60 * 60 * 1000;

/**
 * One attempt at a maze: a `RunSimulation` on a monotonic clock. Its observable state changes at
 * a countdown step, a coin, a halt and the end, and never once per frame.
 */
export class RunController {
  /** @param {() => number} getNowMs A monotonic clock. */
  constructor(layout, getNowMs) {
    this.simulation = new RunSimulation(layout);
    this.getNowMs = getNowMs;
    this.startMs = null;
    /** Negative during the countdown. It keeps increasing after the end, for animations. */
    this.timeMs = -COUNTDOWN_MS;
    this.endMs = null;
    this.listeners = new Set();
    this.state = {
      /** @type {'countdown' | 'running' | 'finished' | 'interrupted' | 'expired'} */
      phase: 'countdown',
      countdownNumber: 3,
      coinCount: 0,
      /** Both are null while the hero moves. */
      restingCell: layout.start,
      restingHeading: this.simulation.heading,
    };
  }

  getState = () => this.state;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  startCountdown() {
    this.startMs = this.startMs ?? this.getNowMs() + COUNTDOWN_MS;
  }

  /** The time to display, which is 0 during the countdown and stops at the end. */
  getElapsedMs() {
    return Math.max(0, this.endMs ?? this.timeMs);
  }

  getResult() {
    const { moves, collectionTimesByCoinIndex } = this.simulation;
    return {
      moves,
      timeMs: this.endMs,
      coinsCollected: collectionTimesByCoinIndex.size,
    };
  }

  pressControl(control, options) {
    this.updateRun(() =>
      this.simulation.pressControl(control, this.timeMs, options),
    );
  }

  releaseControl(control) {
    this.updateRun(() => this.simulation.releaseControl(control, this.timeMs));
  }

  swipeControl(control, options) {
    this.updateRun(() =>
      this.simulation.swipeControl(control, this.timeMs, options),
    );
  }

  clearInputs() {
    this.updateRun(() => this.simulation.clearInputs());
  }

  /** Ends the run without a result, unless it has already ended. */
  interruptRun() {
    this.updateRun();
    if (this.endMs === null) {
      this.endMs = this.timeMs;
      this.updateState({ phase: 'interrupted' });
    }
  }

  /** Reads the clock, advances the simulation to that time, and then calls `applyInput`. */
  updateRun(applyInput) {
    if (this.startMs !== null) {
      this.timeMs = Math.floor(this.getNowMs() - this.startMs);
    }
    if (this.endMs !== null) {
      return;
    }
    const { simulation, timeMs } = this;
    simulation.advanceTo(timeMs);
    applyInput?.();
    const phase = this.resolvePhase();
    if (phase === 'finished') {
      [, this.endMs] = simulation.moves[simulation.moves.length - 1];
    } else if (phase === 'expired') {
      this.endMs = timeMs;
    }
    this.updateState({
      phase,
      countdownNumber: Math.max(0, Math.ceil(-timeMs / COUNTDOWN_STEP_MS)),
      coinCount: simulation.collectionTimesByCoinIndex.size,
      restingCell: simulation.activeMove ? null : simulation.cell,
      restingHeading: simulation.activeMove ? null : simulation.heading,
    });
  }

  resolvePhase() {
    const { moves, isFinished } = this.simulation;
    if (this.timeMs > MAX_RUN_MS || moves.length > MAX_MOVE_COUNT) {
      return 'expired';
    }
    if (isFinished) {
      return 'finished';
    }
    return this.timeMs < 0 ? 'countdown' : 'running';
  }

  updateState(changes) {
    if (Object.keys(changes).some(name => changes[name] !== this.state[name])) {
      this.state = { ...this.state, ...changes };
      this.listeners.forEach(listener => listener());
    }
  }
}
