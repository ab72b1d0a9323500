export async function callClassRoutes() {}
