import { act } from '@testing-library/react-native';
import { createScene } from '../../../dev/fakes/createTestDevice';
import { renderWithNavigation } from '../../../dev/fakes/renderWithNavigation';
import { showToast } from '../../components/toast';
import { useRemixDesign } from '../useRemixDesign';

jest.mock('../../components/toast');

const CARD = { id: '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11' };

async function renderRemixHook() {
  let remixDesign;
  function DetailScreen() {
    remixDesign = useRemixDesign();
    return null;
  }
  const result = await renderWithNavigation({
    screens: { SharedDesign: DetailScreen },
  });
  const { database } = result.fakeApi;
  database.putDesign('another-user', CARD.id, {
    id: CARD.id,
    module: 'blocker',
    title: 'Boat',
    sceneFileKey: database.addMedia(JSON.stringify(createScene(3))),
    thumbnailKey: null,
    boundsMm: { x: 3, y: 1, z: 1 },
    updatedAt: new Date().toISOString(),
  });
  return { ...result, remixCard: () => remixDesign(CARD) };
}

test('a double tap makes one remix and opens it', async () => {
  const { getServices, navigation, remixCard } = await renderRemixHook();
  await act(() => Promise.all([remixCard(), remixCard()]));
  const designs = getServices().listDesigns();
  expect(designs).toHaveLength(1);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Editor',
    params: { designId: designs[0].id, isNew: false },
  });
});

test('a failure shows a toast and stays on the screen', async () => {
  const { fakeApi, navigation, remixCard } = await renderRemixHook();
  fakeApi.isOffline = true;
  await act(remixCard);
  expect(showToast).toHaveBeenLastCalledWith({
    type: 'error',
    message: expect.stringContaining('internet'),
  });
  expect(navigation.getCurrentRoute().name).toBe('SharedDesign');
});
