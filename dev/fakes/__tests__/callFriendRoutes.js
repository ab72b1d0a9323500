export async function callFriendRoutes() {}
