import { randomUUID } from 'node:crypto';

import {
  deleteMaze,
  fetchMaze,
  fetchMazeChanges,
  fetchMazeLeaderboard,
  fetchMazePage,
  putMaze,
  putMazePublication,
  putMazeRating,
  putMazeRun,
  putMazeRunResult,
  sendMazeFeatured,
  sendMazeHidden,
} from '../../../src/api/mazes';
import { buildSolution, MAZE_LAYOUT } from '../mazeFixtures';

export async function callMazeRoutes(client, database) {
  const ownId = randomUUID();
  const moves = buildSolution(MAZE_LAYOUT, 9000);
  await putMaze(client, ownId, {
    mutationId: randomUUID(),
    baseRevision: 0,
    title: 'My maze',
    layout: MAZE_LAYOUT,
    updatedAt: new Date().toISOString(),
  });
  await putMazePublication(client, ownId, {
    mutationId: randomUUID(),
    title: 'Twisty Garden',
    visibility: 'public',
    moves,
  });
  await sendMazeHidden(client, ownId, { mutationId: randomUUID() }, true);
  await sendMazeHidden(client, ownId, { mutationId: randomUUID() }, false);
  await fetchMazeChanges(client, null);

  const { id } = database.addMaze();
  const runId = randomUUID();
  await putMazeRun(client, id, runId);
  await putMazeRunResult(client, id, runId, { moves });
  await putMazeRating(client, id, 4);
  await fetchMazePage(client, 'new', null);
  await fetchMaze(client, id);
  await fetchMazeLeaderboard(client, id);
  await sendMazeFeatured(client, id, true);
  await sendMazeFeatured(client, id, false);
  await deleteMaze(client, ownId, {
    mutationId: randomUUID(),
    baseRevision: 2,
  });
}
