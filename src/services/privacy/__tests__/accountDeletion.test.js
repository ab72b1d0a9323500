import { waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import { createPng } from '../../../../dev/fakes/createPng';
import { FAKE_WRONG_PASSWORD } from '../../../../dev/fakes/fakePrivacyRoutes';
import { fetchMe } from '../../../api/me';
import { selectDeletedUserId } from '../../../state/accountDeletionSlice';
import { createDataLayer } from '../../../state/createDataLayer';
import { settingChanged } from '../../../state/settingsSlice';
import { createUserStorage } from '../../../storage/userStorage';
import { writeExportFile } from '../../export/writeExportFile';

const CREDENTIALS = { password: 'a password' };
const LOOKUP = 'POST /account-deletions/lookup';

let fakeApi;
let platform;
let app;

async function startApp() {
  await app?.session.suspend();
  app = createDataLayer(platform);
  await app.rehydration;
  await app.session.restoreSession();
}

/** Signs a new class account in, and gives it data in every per-user location. */
async function signInWithData(email) {
  const user = fakeApi.database.addUser({ email, accountType: 'class' });
  await app.session.signIn({ email, ...CREDENTIALS });
  const services = app.session.getUserServices(user.id);
  await services.waitUntilIdle();
  const { fileSystem } = platform;
  const storage = createUserStorage(platform, user.id);
  await storage.writeValue('designCursor', '1');
  for (const directory of [storage.directory, storage.cacheDirectory]) {
    await fileSystem.makeDirectory(directory);
    await fileSystem.writeText(`${directory}/work.json`, '{}');
  }
  await writeExportFile(
    { fileSystem, userId: user.id, fileName: 'data.zip' },
    writeBytes => writeBytes(new Uint8Array(1)),
  );
  app.store.dispatch(settingChanged({ userId: user.id, name: 'a', value: 1 }));
  await app.persistor.flush();
  return services;
}

function listTraces({ userId }) {
  return [...platform.files.keys(), ...[...platform.values].flat()].filter(
    text => text.includes(userId),
  );
}

const hasWork = services =>
  listTraces(services).some(path => path.endsWith('work.json'));

function deleteOnServer({ userId }) {
  fakeApi.database.users.delete(userId);
  fakeApi.database.accountDeletions.set(userId, {
    percent: 100,
    isComplete: true,
  });
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  platform = createMemoryPlatform({ httpAdapter: fakeApi.httpAdapter });
  app = null;
  await startApp();
});

afterEach(() => app.session.suspend());

test("removes that user's data from the device, and no one else's", async () => {
  const classmate = await signInWithData('classmate@example.com');
  const services = await signInWithData('maker@example.com');

  await app.session.accountDeletion.deleteAccount(services, CREDENTIALS);

  expect(listTraces(services)).toEqual([]);
  expect(await platform.tokenStore.readToken()).toBeNull();
  expect(hasWork(classmate)).toBe(true);
  expect(app.store.getState().deviceAccounts).toHaveProperty(classmate.userId);
  expect(selectDeletedUserId(app.store.getState())).toBe(services.userId);
});

test('a download that ends after the deletion leaves no file', async () => {
  const services = await signInWithData('maker@example.com');
  let sendReply;
  fakeApi.overrideOnce(
    'GET /media/{key}',
    () =>
      new Promise(resolve => {
        sendReply = resolve;
      }),
  );
  const download = services.images.loadImage('/media/picture');
  await waitFor(() => expect(sendReply).toBeDefined());

  await app.session.accountDeletion.deleteAccount(services, CREDENTIALS);
  sendReply({ body: Buffer.from(createPng()), contentType: 'image/png' });

  await expect(download).rejects.toThrow('after revokeWrites');
  expect(listTraces(services)).toEqual([]);
});

test('a wrong password removes nothing', async () => {
  const services = await signInWithData('maker@example.com');

  await expect(
    app.session.accountDeletion.deleteAccount(services, {
      password: FAKE_WRONG_PASSWORD,
    }),
  ).rejects.toMatchObject({ status: 403 });

  expect(hasWork(services)).toBe(true);
});

test('a lost reply still removes the data', async () => {
  const services = await signInWithData('maker@example.com');
  fakeApi.override('POST /me/deletion', (request, runRoute) => {
    runRoute();
    return null;
  });

  await app.session.accountDeletion.deleteAccount(services, CREDENTIALS);

  expect(listTraces(services)).toEqual([]);
});

test('a signed-in device learns of a deletion made elsewhere', async () => {
  const services = await signInWithData('maker@example.com');
  deleteOnServer(services);

  await fetchMe(services.client).catch(() => {});

  await waitFor(() => expect(listTraces(services)).toEqual([]));
  expect(selectDeletedUserId(app.store.getState())).toBe(services.userId);
});

test('a shared device removes a signed-out account at its next start', async () => {
  const services = await signInWithData('maker@example.com');
  await signInWithData('classmate@example.com');
  deleteOnServer(services);

  await startApp();

  await waitFor(() => expect(listTraces(services)).toEqual([]));
  expect(app.store.getState().currentUser.user).not.toBeNull();
});

test('a 401 for an account that the server does not know keeps its work', async () => {
  const services = await signInWithData('maker@example.com');
  fakeApi.database.users.delete(services.userId);

  await fetchMe(services.client).catch(() => {});
  await waitFor(() => expect(fakeApi.listRequests(LOOKUP)).toHaveLength(1));
  await app.session.accountDeletion.removeDeletedAccounts();

  expect(hasWork(services)).toBe(true);
  expect(app.store.getState().currentUser.wasSessionExpired).toBe(true);
});
