/** Building mazes. */
export const MAZE_ROUTES = [];
