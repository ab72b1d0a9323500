export async function callClassAccountRoutes() {}
