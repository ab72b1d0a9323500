export function createFakeHeroTables() {
  return {};
}

export function createFakeHeroRoutes() {
  return {};
}
