export function createFakeClassAccountTables() {
  return {};
}

export function createFakeClassAccountRoutes() {
  return {};
}
