/** Running mazes. */
export const MAZE_RUN_ROUTES = [
  {
    name: 'MazeRun',
    getComponent: () => require('../../screens/MazeRunScreen').MazeRunScreen,
  },
];
