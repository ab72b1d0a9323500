import { putHero } from '../../../src/api/hero';
import { fetchMe } from '../../../src/api/me';
import { createEmptyScene } from '../../../src/modeling/scene';

const DESIGN_ID = '3c1d7a52-8f0e-4b7d-9a41-6e2b5c9d0f13';

export async function callHeroRoutes(client, database) {
  const user = await fetchMe(client);
  database.putDesign(user.id, DESIGN_ID, {
    sceneFileKey: database.addMedia(
      JSON.stringify(createEmptyScene('character')),
    ),
  });
  await putHero(client, DESIGN_ID);
  database.putDesign(user.id, DESIGN_ID, null);
}
