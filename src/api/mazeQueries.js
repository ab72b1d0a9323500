import { fetchMaze, fetchMazeLeaderboard } from './mazes';
import { createQueryOptions } from './queryOptions';

/** The prefix of every list, detail and leaderboard of published mazes. */
export const getMazesQueryKey = userId => [userId, 'mazes'];

export const isMazeDetailQuery = ({ queryKey }) =>
  queryKey[1] === 'mazes' && queryKey[2] === 'detail';

export const getMazeQuery = (services, id) =>
  createQueryOptions(services, ['mazes', 'detail', id], client =>
    fetchMaze(client, id),
  );

export const getMazeLeaderboardQuery = (services, id) =>
  createQueryOptions(services, ['mazes', 'detail', id, 'leaderboard'], client =>
    fetchMazeLeaderboard(client, id),
  );
