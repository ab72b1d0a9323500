export function createFakeFriendTables() {
  return {};
}

export function createFakeFriendRoutes() {
  return {};
}
