export function createFakeClassTables() {
  return {};
}

export function createFakeClassRoutes() {
  return {};
}
