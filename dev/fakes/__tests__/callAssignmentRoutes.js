export async function callAssignmentRoutes() {}
