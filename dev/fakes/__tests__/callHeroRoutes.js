export async function callHeroRoutes() {}
