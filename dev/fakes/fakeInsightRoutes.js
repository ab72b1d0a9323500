export function createFakeInsightTables() {
  return {};
}

export function createFakeInsightRoutes() {
  return {};
}
