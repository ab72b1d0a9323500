import { screen } from '@testing-library/react-native';
import { SharedDesignScreen } from '..';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithSocket } from '../../../../dev/fakes/renderWithSocket';
import sampleScene from '../../../../dev/seed/designs/tiny-house.json';

export const findButton = name => screen.findByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });

/** Opens "Moon rocket" by Sunny Fox. `comments` are listed oldest first. */
export async function renderSharedDesign({
  detail,
  comments = [],
  sceneText = JSON.stringify(sampleScene),
  fakeApi = createFakeApi(),
} = {}) {
  const { database } = fakeApi;
  const card = database.addCard();
  const scenePath = `/media/${database.addMedia(sceneText)}`;
  database.details.set(card.id, { scenePath, ...detail });
  comments.forEach(database.addComment);

  function Screen({ navigation }) {
    const route = { params: { designId: card.id } };
    return <SharedDesignScreen navigation={navigation} route={route} />;
  }

  const result = await renderWithSocket({
    screens: { SharedDesign: Screen },
    fakeApi,
  });
  await screen.findByRole('heading', { name: card.title });
  return { ...result, card, database };
}
