import {
  deleteSuspension,
  fetchAccount,
  fetchAccounts,
  fetchAuditEntries,
  fetchCalendarDays,
  fetchOverview,
  fetchTemplates,
  postAccountPictures,
  putCalendarDay,
  putSuspension,
  putTemplate,
} from '../../../src/api/admin';
import { pickValues } from '../../../src/screens/EditChallengeScreen/formValues';

export async function callAdminRoutes(client, database) {
  const template = database.addLessonTemplate();
  await putTemplate(client, template.id, {
    ...pickValues(template),
    exportScale: 5,
  });
  await putCalendarDay(client, '2030-06-15', template.id);
  await fetchCalendarDays(client, '2030-06-15');
  await fetchTemplates(client);

  const userId = database.addAdminAccount().maker.id;
  await putSuspension(client, userId, 'unkind');
  await fetchAccounts(client, { search: 'Sam' });
  await fetchAccount(client, userId);
  await fetchOverview(client);
  await deleteSuspension(client, userId);
  await postAccountPictures(client, userId);

  database.addAuditEntry();
  await fetchAuditEntries(client, { category: 'content' });
}
