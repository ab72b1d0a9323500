export async function callInsightRoutes() {}
