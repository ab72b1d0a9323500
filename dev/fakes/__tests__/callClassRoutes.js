import { randomUUID } from 'node:crypto';

import {
  clearLoginDelay,
  deleteStudent,
  fetchClass,
  fetchClasses,
  fetchClassReports,
  fetchSignInCards,
  markReportSeen,
  patchClass,
  patchStudent,
  postClass,
  resetPictures,
  rotateJoinCode,
  sendHidden,
} from '../../../src/api/classes';

export async function callClassRoutes(client, database) {
  const { id } = await postClass(client, { id: randomUUID(), name: 'Otters' });
  await fetchClasses(client);
  await fetchClass(client, id);
  await patchClass(client, id, { name: 'Herons', isJoiningOpen: false });
  await rotateJoinCode(client, id);

  const { student } = database.addClassMember(id);
  await patchStudent(client, id, student.id, { label: 'Sam' });
  await resetPictures(client, id, student.id);
  await clearLoginDelay(client, id, student.id);
  await fetchSignInCards(client, id);
  await deleteStudent(client, id, student.id);

  for (const targetType of ['design', 'maze', 'comment']) {
    const report = database.addClassReport({ targetType });
    await sendHidden(client, id, report, true);
    await sendHidden(client, id, report, false);
    await markReportSeen(client, id, report.id);
  }
  await fetchClassReports(client, id, null);
}
