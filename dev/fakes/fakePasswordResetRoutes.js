export function createFakePasswordResetTables() {
  return {};
}

export function createFakePasswordResetRoutes() {
  return {};
}
