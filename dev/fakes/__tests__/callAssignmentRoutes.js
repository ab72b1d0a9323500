import { randomUUID } from 'node:crypto';

import {
  deleteAssignment,
  fetchAssignment,
  fetchAssignments,
  fetchLessonLibrary,
  patchDueDate,
  putAssignment,
  putFeedback,
  putUnit,
} from '../../../src/api/assignments';
import { createFakeStudentProgress } from '../fakeAssignmentRoutes';

export async function callAssignmentRoutes(client, database) {
  const classId = randomUUID();
  const dueDate = '2027-01-15';
  const student = createFakeStudentProgress({ status: 'submitted' });
  const { id, template } = database.addAssignment(classId, {
    students: [student, createFakeStudentProgress()],
  });
  const unit = database.addLessonUnit([template]);

  await fetchLessonLibrary(client);
  await putAssignment(client, classId, randomUUID(), {
    templateId: template.id,
    dueDate,
  });
  await putUnit(client, classId, unit.id, dueDate);
  await patchDueDate(client, classId, id, dueDate);
  await putFeedback(client, classId, id, {
    userId: student.userId,
    body: 'Well tested!',
  });
  await fetchAssignments(client, classId);
  await fetchAssignment(client, classId, id);
  await deleteAssignment(client, classId, id);
}
