export function createFakeDashboardTables() {
  return {};
}

export function createFakeDashboardRoutes() {
  return {};
}
