export function createFakeAssignmentTables() {
  return {};
}

export function createFakeAssignmentRoutes() {
  return {};
}
