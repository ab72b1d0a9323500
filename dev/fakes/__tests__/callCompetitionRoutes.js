import { sendHidden } from '../../../src/api/classes';
import * as competitionApi from '../../../src/api/competitions';
import { fetchMe } from '../../../src/api/me';

const DESIGN_ID = '7b9e2c41-5d3a-4f86-b0c7-1a8e6d4f2c95';
const CLASS_ID = 'e4a1c7d2-9b36-4c58-8f20-3d7b5a9e1c64';

export async function callCompetitionRoutes(client, database) {
  const user = await fetchMe(client);
  const { id, month, theme, description, artId, closesAt } =
    database.addCompetition();
  await competitionApi.putCompetition(client, {
    month,
    theme,
    description,
    artId,
    closesAt,
  });
  database.putDesign(user.id, DESIGN_ID, {});
  const { entry } = await competitionApi.putEntry(client, id, {
    designId: DESIGN_ID,
    title: 'Tidy bot',
  });
  database.putDesign(user.id, DESIGN_ID, null);
  const target = { targetType: 'entry', targetId: entry.id };
  await sendHidden(client, CLASS_ID, target, true);
  await sendHidden(client, CLASS_ID, target, false);
  await competitionApi.putPlacement(client, entry, 1);
  await competitionApi.putResults(client, id);
  await competitionApi.fetchCompetitions(client, null);
  await competitionApi.fetchCompetition(client, id);
  await competitionApi.fetchEntries(client, id, null);
  await competitionApi.fetchEntry(client, entry.id);
}
