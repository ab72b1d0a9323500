import { act, fireEvent, screen } from '@testing-library/react-native';

import { CELEBRATION_MS } from '../../src/components/mazePlayer/MazePlayer';
import { COUNTDOWN_MS } from '../../src/maze/run/RunController';

// These helpers need Jest's fake timers.

export const advanceTime = durationMs =>
  act(async () => jest.advanceTimersByTime(durationMs));

/** Activates a pad button as a screen reader does, which moves as far as a swipe. */
export function activateControl(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityTap');
}

/** Runs `MAZE_LAYOUT` in 1.5 s, starting `delayMs` after the countdown. */
export async function reachExit({ delayMs = 0 } = {}) {
  await advanceTime(COUNTDOWN_MS + delayMs);
  activateControl('Go right');
  activateControl('Go down');
  await advanceTime(2000);
}

/** As `reachExit`, and waits until the player has closed. */
export async function playMaze(options) {
  await reachExit(options);
  await advanceTime(CELEBRATION_MS);
}
