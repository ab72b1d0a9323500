export const mazeRun = {};
