export function createFakeCompetitionTables() {
  return {};
}

export function createFakeCompetitionRoutes() {
  return {};
}
