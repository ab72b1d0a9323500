export async function callMazeRoutes() {}
