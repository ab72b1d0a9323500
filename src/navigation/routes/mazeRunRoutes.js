/** Running mazes. */
export const MAZE_RUN_ROUTES = [];
