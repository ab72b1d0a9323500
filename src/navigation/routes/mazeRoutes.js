/** Building mazes. */
export const MAZE_ROUTES = [
  {
    name: 'MazeBuilder',
    // A swipe from the edge would leave the screen during a stroke or a test run.
    options: { gestureEnabled: false },
    getComponent: () =>
      require('../../screens/MazeBuilderScreen').MazeBuilderScreen,
  },
];
