export async function callPasswordResetRoutes() {}
