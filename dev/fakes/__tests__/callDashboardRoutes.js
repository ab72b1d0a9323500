import {
  downloadSignInCards,
  fetchStudentList,
  fetchStudents,
  STUDENT_LIST_NAMES,
} from '../../../src/api/dashboard';

export async function callDashboardRoutes(client, database) {
  const classId = database.addClass().id;
  const userId = database.addClassMember(classId).student.id;
  await fetchStudents(client, classId);
  for (const listName of STUDENT_LIST_NAMES) {
    database.addStudentItem(listName);
    await fetchStudentList(client, { classId, userId, listName }, null);
  }
  await downloadSignInCards(client, classId);
}
