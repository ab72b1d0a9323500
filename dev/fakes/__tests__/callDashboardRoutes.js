export async function callDashboardRoutes() {}
