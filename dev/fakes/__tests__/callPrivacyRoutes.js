import { fetchMe } from '../../../src/api/me';
import {
  deleteClass,
  downloadExportRange,
  fetchDataExport,
  lookUpDeletions,
  postDataExport,
  postDeletion,
} from '../../../src/api/privacy';

export async function callPrivacyRoutes(client, database) {
  const user = database.users.get((await fetchMe(client)).id);
  const classId = database.addClass().id;
  const member = { id: database.addClassMember(classId).student.id, classId };
  for (const student of [member, undefined]) {
    const { id: exportId } = await postDataExport(client, student);
    database.finishDataExport((student ?? user).id, Buffer.from('PK'));
    await fetchDataExport(client, student);
    await downloadExportRange(client, { student, exportId, start: 0, end: 2 });
    await postDeletion(client, { password: 'a password' }, student);
  }
  await lookUpDeletions(client, [user.id]);
  // Later calls use the same session.
  database.users.set(user.id, user);
  await deleteClass(client, classId);
}
