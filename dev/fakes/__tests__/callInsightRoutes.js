import { downloadStudentTable, fetchInsights } from '../../../src/api/insights';

export async function callInsightRoutes(client, database) {
  const classId = database.addClass().id;
  await fetchInsights(client, classId);
  await downloadStudentTable(client, classId);
}
