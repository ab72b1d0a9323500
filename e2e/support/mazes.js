import { randomUUID } from 'node:crypto';

import { buildSolution, MAZE_LAYOUT } from '../../dev/fakes/mazeFixtures';
import { requestApi } from './api';

export { buildSolution, MAZE_LAYOUT };

export async function createMazeDraft(
  account,
  { title = 'Twisty Garden', layout = MAZE_LAYOUT } = {},
) {
  const { maze } = await requestApi('PUT', `/mazes/${randomUUID()}`, {
    account,
    body: {
      mutationId: randomUUID(),
      baseRevision: 0,
      title,
      layout,
      updatedAt: new Date().toISOString(),
    },
  });
  return maze;
}

/** Returns the owner's view of a new maze, whose test run took `timeMs`. */
export async function createPublishedMaze(
  account,
  { timeMs = 40_000, visibility = 'public', ...draftFields } = {},
) {
  const { id, title, layout } = await createMazeDraft(account, draftFields);
  const { maze } = await requestApi('PUT', `/mazes/${id}/publication`, {
    account,
    body: {
      mutationId: randomUUID(),
      title,
      visibility,
      moves: buildSolution(layout, timeMs),
    },
  });
  return maze;
}

export function startMazeRun(account, maze) {
  return requestApi('PUT', `/mazes/${maze.id}/runs/${randomUUID()}`, {
    account,
  });
}

export function finishMazeRun(account, maze, timeMs, overrides) {
  return requestApi('PUT', `/mazes/${maze.id}/runs/${randomUUID()}/result`, {
    account,
    body: { moves: buildSolution(maze.layout, timeMs), ...overrides },
  });
}

export function rateMaze(account, maze, stars) {
  return requestApi('PUT', `/mazes/${maze.id}/rating`, {
    account,
    body: { stars },
  });
}

export async function listMazes(account, tab) {
  return (await requestApi('GET', `/mazes?tab=${tab}`, { account })).mazes;
}
