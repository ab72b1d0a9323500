export const mazeBuilder = {};
