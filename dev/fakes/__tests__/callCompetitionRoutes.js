export async function callCompetitionRoutes() {}
