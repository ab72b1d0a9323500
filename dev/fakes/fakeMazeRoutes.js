export function createFakeMazeTables() {
  return {};
}

export function createFakeMazeRoutes() {
  return {};
}
