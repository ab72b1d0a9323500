import { setImmediate } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import Toast from 'react-native-toast-message';

import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { DEFAULT_HEROES } from '../../../components/viewport/hero/defaultHeroes';
import { useHero } from '../../../hooks/useHero';
import { useHeroRefusalToast } from '../../../hooks/useHeroRefusalToast';
import { createEmptyScene } from '../../../modeling/scene';

const USER_ID = '0c9a3c1e-52b7-4f0a-8d55-6e1f2a7b9c10';
const DESIGN_ID = '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11';
const OTHER_DESIGN_ID = '5b1f0c52-7d0e-4c0b-9d55-3f2a6e8b1a10';
const PUT_HERO = 'PUT /me/hero';
const DEFAULT_HAIR = DEFAULT_HEROES[0].partIds.hair;

/** Shows the hairstyle of the user as an outdated gallery card describes them. */
function HairProbe() {
  useHeroRefusalToast();
  const hero = useHero({ id: USER_ID, defaultHeroIndex: 0, hero: null });
  return <Text testID="hair">{hero.partIds.hair}</Text>;
}

async function startApp(options) {
  const app = await renderWithProviders(<HairProbe />, {
    user: { id: USER_ID },
    ...options,
  });
  const services = app.getServices();
  const runAction = action =>
    act(async () => {
      await action();
      await services.waitUntilIdle();
      await setImmediate();
    });
  return {
    ...app,
    services,
    runAction,
    saveCharacter(hair, id = DESIGN_ID) {
      const scene = createEmptyScene('character');
      scene.partIds.hair = hair;
      return runAction(async () => {
        await services.library.saveDesign({ id, module: 'character', scene });
        await services.library.closeDesign(id);
      });
    },
    setHero: (id = DESIGN_ID) =>
      runAction(() => services.heroChoice.setHero(id)),
    reconnect() {
      app.fakeApi.isOffline = false;
      return runAction(services.synchronize);
    },
  };
}

async function startWithHero() {
  const app = await startApp();
  await app.saveCharacter('afro');
  await app.setHero();
  return app;
}

async function startWithOfflineChoice() {
  const app = await startApp();
  app.fakeApi.isOffline = true;
  await app.saveCharacter('afro');
  await app.setHero();
  return app;
}

const expectHair = hair =>
  expect(screen.getByTestId('hair')).toHaveTextContent(hair);

test('a hero set offline shows at once', async () => {
  await startWithOfflineChoice();
  expectHair('afro');
});

test('the choice uploads once, after the save that it refers to', async () => {
  const app = await startWithOfflineChoice();
  await app.reconnect();

  const operations = app.fakeApi.requests
    .map(request => request.operation)
    .filter(operation => operation.startsWith('PUT'));
  expect(operations).toEqual(['PUT /designs/{id}', PUT_HERO]);
  expect(app.services.heroChoice.getPendingId()).toBeNull();
  expectHair('afro');
});

test('an unsent choice survives a restart', async () => {
  const { platform, fakeApi, unmount } = await startWithOfflineChoice();
  unmount();

  const app = await startApp({ platform, fakeApi, user: null });
  expectHair('afro');
  await app.reconnect();
  expect(fakeApi.database.users.get(USER_ID).heroDesignId).toBe(DESIGN_ID);
});

test('only the latest of two offline choices is sent', async () => {
  const app = await startWithOfflineChoice();
  await app.saveCharacter('locs', OTHER_DESIGN_ID);
  await app.setHero(OTHER_DESIGN_ID);
  await app.reconnect();

  expect(app.fakeApi.listRequests(PUT_HERO).map(({ body }) => body)).toEqual([
    { designId: OTHER_DESIGN_ID },
  ]);
  expectHair('locs');
});

test('the hero follows an offline save of its design', async () => {
  const app = await startWithHero();
  app.fakeApi.isOffline = true;
  await app.saveCharacter('plaits');
  expectHair('plaits');
});

test('deleting the design offline restores the default', async () => {
  const app = await startWithHero();
  app.fakeApi.isOffline = true;
  await app.runAction(() => app.services.library.deleteDesign(DESIGN_ID));
  expectHair(DEFAULT_HAIR);
});

test('deleting the design cancels an unsent choice', async () => {
  const app = await startWithOfflineChoice();
  await app.runAction(() => app.services.library.deleteDesign(DESIGN_ID));
  await app.reconnect();

  expect(app.fakeApi.listRequests(PUT_HERO)).toEqual([]);
  expectHair(DEFAULT_HAIR);
});

test("a moderator's removal restores the default and refuses a new choice", async () => {
  const app = await startWithHero();
  const { database } = app.fakeApi;
  database.putDesign(USER_ID, DESIGN_ID, {
    ...database.getDesign(DESIGN_ID),
    status: 'removed',
  });
  await app.reconnect();

  expectHair(DEFAULT_HAIR);
  await expect(
    app.services.heroChoice.setHero(DESIGN_ID),
  ).rejects.toMatchObject({ code: 'design_removed' });
});

test('a refused choice is reported, and the previous hero returns', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const app = await startWithHero();
  await app.saveCharacter('locs', OTHER_DESIGN_ID);
  app.fakeApi.override(PUT_HERO, () => createErrorReply(404, 'not_found'));
  await app.setHero(OTHER_DESIGN_ID);

  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'error' }),
  );
  expectHair('afro');
});

test("another device shows the user's hero", async () => {
  const { fakeApi, unmount } = await startWithHero();
  unmount();
  await startApp({ fakeApi, user: fakeApi.database.users.get(USER_ID) });
  expectHair('afro');
});
